import type { Aircraft } from '../../src/shared/api/aircraft';
import { addressOf, aircraftOf, isRecord } from './row';

export interface FeedAnswer {
  /** When the feed took this picture, on its own clock. */
  readonly feedAtMs: number;
  readonly aircraft: readonly Aircraft[];
}

/** Its message quotes nothing of the answer, which may hold coordinates. */
export class FeedFormatError extends Error {}

const SECONDS_BELOW = 1e11;
const LATEST_MS = Date.UTC(9999, 0);

export function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (text.trimStart().startsWith('<')) {
      throw new FeedFormatError('a web page, not JSON');
    }
    const place = / at position \d+/.exec(String(error))?.[0] ?? '';
    throw new FeedFormatError(`not valid JSON${place}, or cut short`);
  }
}

function timeOf(now: unknown): number {
  if (typeof now !== 'number' || !(now >= 0 && now < LATEST_MS)) {
    throw new FeedFormatError('missing "now", its Unix time as a number');
  }
  return Math.round(now < SECONDS_BELOW ? now * 1000 : now);
}

/** Reads an answer of readsb, dump1090 or any ADS-B Exchange style v2 API. */
export function answerOf(envelope: unknown): FeedAnswer {
  const rows = isRecord(envelope) && (envelope.ac ?? envelope.aircraft);
  if (!isRecord(envelope) || !Array.isArray(rows)) {
    throw new FeedFormatError('missing an "ac" or "aircraft" list');
  }
  const feedAtMs = timeOf(envelope.now);

  const latest = new Map<string, Aircraft>();
  for (const row of rows) {
    const aircraft = isRecord(row) && aircraftOf(row, feedAtMs);
    if (!aircraft) continue;
    const twin = latest.get(aircraft.icao24);
    if (!twin || twin.lastSeenAt < aircraft.lastSeenAt) {
      latest.set(aircraft.icao24, aircraft);
    }
  }

  // A failure must never pass for an empty sky.
  if (rows.length === 0 && (envelope.msg ?? 'No error') !== 'No error') {
    throw new FeedFormatError('an error report ("msg" is not "No error")');
  }
  if (rows.length > 0 && !rows.some((row) => isRecord(row) && addressOf(row))) {
    throw new FeedFormatError('a list in which no row has a "hex" address');
  }
  if (latest.size === 0 && rows.some((row) => typeof row?.lat === 'string')) {
    throw new FeedFormatError(
      'a list whose "lat" values are text, not numbers',
    );
  }
  return { feedAtMs, aircraft: [...latest.values()] };
}

export function parseFeed(text: string): FeedAnswer {
  return answerOf(jsonOf(text));
}
