import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { sharedPath } from '../../../scripts/sharedData';
import type { Aircraft } from '../../../src/shared/api/aircraft';
import type { Stop } from '../../../src/shared/api/route';
import { readRecording } from '../../feed/recording';

/** Saved routes that do not belong to the aircraft that had the callsign. */
const STALE = /^(EDV5062|GPD259|JBU161|MXY401|SWA(30|898|2170|3227))$/;

type Lookups = Record<string, { callsign: string; stops: string[] | null }[]>;

export interface RecordedFlight {
  readonly aircraft: Aircraft;
  readonly stops: readonly Stop[];
  readonly isStale: boolean;
}

export function yardstick(name: string): string[][] {
  const file = readFileSync(sharedPath(`data/yardsticks/${name}.csv.gz`));
  return parse(gunzipSync(file), { from: 2 });
}

/** Gives the stops for a list of codes, from the route source's own airports. */
export function stopFinder(): (codes: readonly string[]) => Stop[] {
  const stops = new Map<string, Stop>();
  for (const [icao = '', name = '', , , , , lat, lon] of yardstick(
    'airports',
  )) {
    const place = { lat: Number(lat), lon: Number(lon) };
    stops.set(icao, { icao, name, iata: null, city: null, ...place });
  }
  return (codes) => codes.flatMap((code) => stops.get(code) ?? []);
}

/** Aircraft in flight around JFK and O'Hare, each with the route saved for it. */
export function recordedFlights(): RecordedFlight[] {
  const stopsOf = stopFinder();
  const path = 'data/routes/vrs-lookups-for-adsblol-snapshots-2026.json';
  const lookups: Lookups = JSON.parse(readFileSync(sharedPath(path), 'utf8'));
  return Object.entries(lookups).flatMap(([airport, saved]) =>
    readRecording(
      sharedPath(`data/snapshots/adsblol-${airport.toLowerCase()}-2026.json`),
    )
      .flatMap((answer) => answer.aircraft)
      .flatMap((aircraft) => {
        const found = saved.find(
          ({ callsign }) => callsign === aircraft.callsign,
        );
        if (aircraft.onGround || !found?.stops) return [];
        const isStale = STALE.test(found.callsign);
        return [{ aircraft, stops: stopsOf(found.stops), isStale }];
      }),
  );
}
