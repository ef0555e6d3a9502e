import type { EmergencySighting, Focus } from './types';

/** A code that comes back within this time is the same emergency. */
const REMEMBERED_MS = 600_000;
/** After a longer break it takes the focus from the user again. */
const FLICKER_MS = 60_000;

/** Notes the emergencies in view, and raises the alarm for one that is news. */
export function noteEmergencies(
  focus: Focus,
  emergencies: readonly EmergencySighting[],
  nowMs: number,
): Focus {
  if (emergencies.length === 0 && focus.episodes.size === 0) return focus;
  const episodes = new Map(
    [...focus.episodes].filter(
      ([, { lastAtMs }]) => nowMs - lastAtMs <= REMEMBERED_MS,
    ),
  );
  let { alarm } = focus;
  // Farthest first, so that of several at once the alarm names the nearest.
  for (const { sighting, emergency } of [...emergencies].reverse()) {
    const { icao24 } = sighting;
    const known = episodes.get(icao24);
    if (known?.causes.includes(emergency.cause)) {
      const isAcknowledged =
        known.isAcknowledged && nowMs - known.lastAtMs <= FLICKER_MS;
      episodes.set(icao24, { ...known, lastAtMs: nowMs, isAcknowledged });
    } else {
      const causes = [...(known?.causes ?? []), emergency.cause];
      episodes.set(icao24, { causes, lastAtMs: nowMs, isAcknowledged: false });
      alarm = { serial: (alarm?.serial ?? 0) + 1, icao24 };
    }
  }
  return { ...focus, episodes, alarm };
}

/** The user chose a focus with these in view, so they take it no more. */
export function acknowledge(
  focus: Focus,
  emergencies: readonly EmergencySighting[],
): Focus {
  const episodes = new Map(focus.episodes);
  for (const { sighting } of emergencies) {
    const known = episodes.get(sighting.icao24);
    if (known)
      episodes.set(sighting.icao24, { ...known, isAcknowledged: true });
  }
  return { ...focus, episodes };
}
