import type { Crossing, Sighting, Viewpoint } from '../visibility/types';
import { type AlertRecord, recentRecords } from './alertRecords';
import { inboundOf } from './inbound';

/** A wobble in its track does not end an alert; a turn away does. */
const DOUBT_MS = 10_000;

export interface Alert extends Crossing {
  /** Sky time at which it was last seen to be inbound. */
  readonly confirmedAtMs: number;
}

export interface AlertSky {
  readonly viewpoint: Viewpoint;
  readonly outOfView: readonly Sighting[];
  readonly skyMs: number;
}

export interface AlertStep {
  /** Soonest first. */
  readonly alerts: readonly Alert[];
  /** The same list as before, unless an alert fired. */
  readonly records: readonly AlertRecord[];
  /** One more would have fired, had it been allowed. */
  readonly isWithheld: boolean;
}

const soonestFirst = (a: Alert, b: Alert): number => a.inS - b.inS;

/** Follows the alerts on show, and fires up to `allowance` new ones. */
export function stepAlerts(
  before: Pick<AlertStep, 'alerts' | 'records'>,
  { viewpoint, outOfView, skyMs }: AlertSky,
  allowance: number,
  wallMs: number,
): AlertStep {
  const recent = recentRecords(before.records, wallMs);
  const kept: Alert[] = [];
  const due: Alert[] = [];
  for (const sighting of outOfView) {
    const { icao24 } = sighting;
    const shown = before.alerts.find((each) => each.sighting.icao24 === icao24);
    if (!shown && recent.some((record) => record.icao24 === icao24)) continue;
    const inbound = inboundOf(viewpoint, sighting, skyMs);
    if (inbound) {
      (shown ? kept : due).push({ ...inbound, confirmedAtMs: skyMs });
    } else if (shown && skyMs - shown.confirmedAtMs < DOUBT_MS) {
      if (sighting.sight !== 'ground') kept.push({ ...shown, sighting });
    }
  }
  const fired = due.sort(soonestFirst).slice(0, allowance);
  const firedAt = new Date(wallMs).toISOString();
  const added = fired.map(({ sighting: { icao24 } }) => ({ icao24, firedAt }));
  return {
    alerts: [...kept, ...fired].sort(soonestFirst),
    records: added.length > 0 ? [...recent, ...added] : before.records,
    isWithheld: due.length > fired.length,
  };
}
