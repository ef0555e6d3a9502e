import { describe, expect, test } from 'vitest';
import { hasSharedData, sharedPath } from '../../../scripts/sharedData';
import { readRecording } from '../../../server/feed/recording';
import { dialOf } from './dial';
import { audit } from './testing/audit';
import { flownOn, viewpointOf, watch } from './testing/watch';

/** The dials of a 390 × 844 and a 360 × 640 screen, and the latter with a banner. */
const RUNS = [358, 284, 270].flatMap((sizePt) =>
  ['overhead', 'near', 'normal', 'far'].flatMap((reach) => [
    [sizePt, reach, 'aircraft'],
    [sizePt, reach, 'observer'],
  ]),
);

const snapshot = (name) => () =>
  flownOn(readRecording(sharedPath(`data/snapshots/${name}`))[0], 60);

const SKIES = {
  Paris: {
    spot: { lat: 49.01, lon: 2.55, altM: 110 },
    read: () =>
      readRecording(
        sharedPath('data/series/opensky-paris-2021-as-v2.jsonl.gz'),
      ),
  },
  JFK: {
    spot: { lat: 40.641, lon: -73.778, altM: 4 },
    read: snapshot('adsblol-kjfk-2026.json'),
  },
  // No constant was fitted to these two.
  Schiphol: {
    spot: { lat: 52.31, lon: 4.76, altM: 0 },
    read: snapshot('adsbfi-v2-eham-2024.json'),
  },
  'O’Hare': {
    spot: { lat: 41.978, lon: -87.904, altM: 200 },
    read: snapshot('adsblol-kord-2026.json'),
    leastLabelled: 0.89,
  },
};

describe.skipIf(!hasSharedData).each(Object.entries(SKIES))(
  '%s (skipped without ../shared/data)',
  (_name, { spot, read, leastLabelled = 0.97 }) => {
    const answers = hasSharedData ? read() : [];

    test.each(RUNS)('%d pt, %s, on the %s', (sizePt, reach, centre) => {
      const view = { centre, dial: dialOf(sizePt, 1) };
      const found = audit(watch(answers, viewpointOf(reach, spot), view));
      expect(found.overlaps).toBe(0);
      expect(found.offScope).toBe(0);
      expect(found.labelledOfFew).toBeGreaterThan(leastLabelled);
      expect(found.eightOfMany).toBe(1);
      expect(found.movesPerMinute).toBeLessThan(1);
      expect(found.longestStepPt).toBeLessThanOrEqual(1.5);
      expect(found.astray).toBeLessThan(0.01);
    });
  },
);
