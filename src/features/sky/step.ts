import { unseenEmergencies } from '../focus/emergency';
import {
  pausePick,
  pickAircraft,
  renewPick,
  swipeFocus,
  swipeOrder,
} from '../focus/pick';
import { decideFocus, NO_FOCUS, reasonOf } from '../focus/rule';
import type { Focus } from '../focus/types';
import { healthOf } from '../traffic/health';
import { expireTraffic, NO_TRAFFIC, takeAnswer } from '../traffic/traffic';
import { hasMoved, hasNewLimits } from '../visibility/edge';
import type { Viewpoint } from '../visibility/types';
import { surveySky } from './survey';
import type { SkyEvent, SkyState } from './types';

export const EMPTY_SKY: SkyState = {
  skyMs: 0,
  viewpoint: null,
  traffic: NO_TRAFFIC,
  health: { kind: 'starting' },
  sightings: [],
  inView: [],
  focused: null,
  reason: null,
  place: 0,
  focus: NO_FOCUS,
  insideAtMs: new Map(),
};

/** Brings everything that follows from the traffic up to `nowMs`. */
function advance(before: SkyState, nowMs: number): SkyState {
  const skyMs = nowMs + before.traffic.clockOffsetMs;
  const traffic = expireTraffic(before.traffic, skyMs);
  const state = { ...before, skyMs, traffic, health: healthOf(traffic, skyMs) };
  const survey = surveySky(state, nowMs);
  const { inView } = survey;
  const focus = decideFocus(state.focus, inView, nowMs);
  return {
    ...state,
    ...survey,
    focus,
    focused: inView.find(({ icao24 }) => icao24 === focus.icao24) ?? null,
    reason: reasonOf(focus, nowMs),
    place: swipeOrder(focus, inView, nowMs).indexOf(focus.icao24 ?? '') + 1,
  };
}

function withViewpoint(state: SkyState, viewpoint: Viewpoint): SkyState {
  const before = state.viewpoint;
  const isElsewhere = !before || hasMoved(before, viewpoint);
  if (!isElsewhere && !hasNewLimits(before, viewpoint)) {
    return { ...state, viewpoint };
  }
  const followed = isElsewhere ? [] : state.focus.followed;
  const focus = { ...state.focus, isDefending: false, last: null, followed };
  return { ...state, viewpoint, focus, insideAtMs: EMPTY_SKY.insideAtMs };
}

function picked(state: SkyState, icao24: string, nowMs: number): Focus {
  const { inView, sightings } = state;
  const focus = pickAircraft(state.focus, inView, icao24, nowMs);
  if (inView.some((sighting) => sighting.icao24 === icao24)) return focus;
  const isUnseenEmergency = unseenEmergencies(sightings).some(
    ({ sighting }) => sighting.icao24 === icao24,
  );
  return isUnseenEmergency
    ? { ...focus, followed: [...focus.followed, icao24] }
    : state.focus;
}

/** For a change that moves nothing, so that nothing is drawn again. */
function retimed(state: SkyState, focus: Focus, nowMs: number): SkyState {
  if (focus === state.focus) return state;
  return { ...state, focus, reason: reasonOf(focus, nowMs) };
}

/** The whole app as one pure step. `nowMs` is the device's monotonic time. */
export function stepSky(
  state: SkyState,
  event: SkyEvent,
  nowMs: number,
): SkyState {
  const { traffic, focus, inView } = state;
  const next = (change: Partial<SkyState>): SkyState =>
    advance({ ...state, ...change }, nowMs);
  switch (event.kind) {
    case 'tick':
      return advance(state, nowMs);
    case 'answer':
      return next({ traffic: takeAnswer(traffic, event.answer, nowMs) });
    case 'fault':
      return next({ traffic: { ...traffic, fault: event.fault } });
    case 'restart': {
      const { pausedAtMs, alarm } = focus;
      const fresh = { ...NO_FOCUS, pausedAtMs, alarm };
      return next({ traffic: NO_TRAFFIC, focus: fresh });
    }
    case 'viewpoint':
      return next(withViewpoint(state, event.viewpoint));
    case 'swipe':
      return next({ focus: swipeFocus(focus, inView, event.toward, nowMs) });
    case 'pick':
      return next({ focus: picked(state, event.icao24, nowMs) });
    case 'automatic':
      return next({
        focus: { ...focus, pickEndsAtMs: null, frozenOrder: null },
      });
    case 'touch':
      return retimed(state, renewPick(focus, nowMs), nowMs);
    case 'sheet':
      return retimed(state, pausePick(focus, event.isOpen, nowMs), nowMs);
  }
}
