export { crowd } from '../../../../bench/scope/flights';

import { play } from '../../../../scripts/replay/play';
import type { FeedAnswer } from '../../../../server/feed/parse';
import { fly } from '../../../../server/standin/fly';
import { createScript } from '../../../../server/standin/script';
import { closestAtMs } from '../../sky/outlook';
import { dialOf } from '../dial';
import { nextFrame } from '../frame';

const HEATHROW = { lat: 51.47, lon: -0.45, altM: 0 };
export const START_MS = Date.UTC(2026, 0, 1);

/** A 390 pt screen less its margins. */
export const PHONE = dialOf(358, 1);

export const VIEW = {
  dial: PHONE,
  centre: 'aircraft',
  units: 'imperial',
  zoom: 1,
  isMotionReduced: false,
};

export function viewpointOf(reach = 'normal', spot = HEATHROW) {
  return { spot, reach, sectors: null };
}

export function inputOf(sky, changes = {}) {
  const { viewpoint, inView, focused } = sky;
  return {
    viewpoint,
    inView,
    focused,
    marks: [],
    closestAtMs: closestAtMs(sky),
    isGrey: false,
    ...VIEW,
    ...changes,
  };
}

/** An answer every 5 s. `amend` may change the script before each. */
export function scripted(flights, forS = 0, amend = (_script, _atS) => null) {
  let nowMs = START_MS;
  const script = createScript(HEATHROW, () => nowMs);
  script.setFlights(flights);
  return Array.from({ length: forS / 5 + 1 }, (_, poll) => {
    nowMs = START_MS + poll * 5000;
    amend(script, poll * 5);
    return { feedAtMs: nowMs, aircraft: script.aircraftAt(nowMs) };
  });
}

export function skyOf(flights, viewpoint = viewpointOf()) {
  const [{ sky }] = play(scripted(flights), viewpoint);
  return sky;
}

export function frameOf(flights, changes = {}, upDeg = 0) {
  return nextFrame(null, inputOf(skyOf(flights), changes), upDeg, START_MS);
}

/** One snapshot as a series, each aircraft holding its track and speed. */
export function flownOn({ feedAtMs, aircraft }: FeedAnswer, forS: number) {
  return Array.from({ length: forS / 5 + 1 }, (_, poll) => ({
    feedAtMs: feedAtMs + poll * 5000,
    aircraft: aircraft.map((one) => ({
      ...one,
      ...(one.trackDeg !== null &&
        fly(one, one.groundSpeedKt ?? 0, 0, poll * 5)),
      lastSeenAt: new Date(
        Date.parse(one.lastSeenAt) + poll * 5000,
      ).toISOString(),
    })),
  }));
}

/** Every frame that the app would draw: one for each tick, and each one due between. */
export function* watch(answers, viewpoint, changes = {}, upDegAt = (_ms) => 0) {
  let frame = null;
  for (const { time, sky } of play(answers, viewpoint)) {
    const input = inputOf(sky, changes);
    const endMs = (time + 1) * 1000;
    for (let nowMs = sky.skyMs; nowMs < endMs; nowMs = Math.ceil(frame.dueMs)) {
      const last = frame;
      frame = nextFrame(last, input, upDegAt(nowMs), nowMs);
      if (frame !== last) yield frame;
    }
  }
}
