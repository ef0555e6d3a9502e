import type { Alarm } from '../focus/types';

const GAP_MS = 8000;
export const ROUTE_WAIT_MS = 1500;

/** What could be spoken of at this moment, by address. */
export interface Cues {
  readonly focus: string | null;
  readonly isRouteLoading: boolean;
  /** The emergencies in view, and those remembered from the last minutes. */
  readonly emergencies: readonly string[];
  readonly remembered: readonly string[];
  readonly isFocusForced: boolean;
  readonly alarm: Alarm | null;
  /** Soonest first. */
  readonly inbound: readonly string[];
}

export interface VoiceTimes {
  readonly startedAtMs: number;
  readonly busyUntilMs: number;
}

export interface Schedule {
  readonly focus: string | null;
  readonly focusedAtMs: number;
  readonly spokenFocus: string | null;
  readonly spokenAlarm: number | null;
  readonly spokenInbound: readonly string[];
  /** Emergencies whose code has gone off since they were announced. */
  readonly flickered: readonly string[];
}

export interface Callout {
  readonly kind: 'traffic' | 'inbound';
  readonly icao24: string;
}

export const NOTHING_SPOKEN: Schedule = {
  focus: null,
  focusedAtMs: 0,
  spokenFocus: null,
  spokenAlarm: null,
  spokenInbound: [],
  flickered: [],
};

function noted(before: Schedule, cues: Cues, nowMs: number): Schedule {
  const { focus, inbound, emergencies, remembered } = cues;
  return {
    ...before,
    focus,
    focusedAtMs: focus === before.focus ? before.focusedAtMs : nowMs,
    spokenFocus: focus === null ? null : before.spokenFocus,
    spokenInbound: before.spokenInbound.filter((id) => inbound.includes(id)),
    flickered: remembered.filter(
      (id) => !emergencies.includes(id) || before.flickered.includes(id),
    ),
  };
}

/** Nothing is queued: each turn takes what matters most at that moment. */
export function nextCallout(
  before: Schedule,
  cues: Cues,
  voice: VoiceTimes,
  nowMs: number,
): [Schedule, Callout | null] {
  const now = noted(before, cues, nowMs);
  const { focus, alarm } = cues;
  const isWaiting =
    cues.isRouteLoading && nowMs < now.focusedAtMs + ROUTE_WAIT_MS;
  if (
    alarm &&
    alarm.serial !== now.spokenAlarm &&
    cues.emergencies.includes(alarm.icao24)
  ) {
    const { icao24, serial: spokenAlarm } = alarm;
    if (icao24 === focus && isWaiting) return [now, null];
    const spokenFocus = icao24 === focus ? focus : now.spokenFocus;
    return [
      { ...now, spokenAlarm, spokenFocus },
      { kind: 'traffic', icao24 },
    ];
  }
  if (nowMs < Math.max(voice.busyUntilMs, voice.startedAtMs + GAP_MS)) {
    return [now, null];
  }
  const inbound = cues.inbound.find((id) => !now.spokenInbound.includes(id));
  if (inbound) {
    return [
      { ...now, spokenInbound: [...now.spokenInbound, inbound] },
      { kind: 'inbound', icao24: inbound },
    ];
  }
  if (focus === null || focus === now.spokenFocus) return [now, null];
  const isFlicker = cues.isFocusForced && now.flickered.includes(focus);
  if (isFlicker || isWaiting) return [now, null];
  return [
    { ...now, spokenFocus: focus },
    { kind: 'traffic', icao24: focus },
  ];
}
