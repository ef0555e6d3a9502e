import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { bearingDeg, distanceM } from '../../src/shared/geo/sphere';
import { MPS_PER_KT } from '../../src/shared/units';
import { type StandIn, startStandIn } from './start';

const origin = { lat: 51.47, lon: -0.45 };
const AREA = '/aircraft?lat=51.5&lon=-0.5&radiusNm=60';
let nowMs = 0;
let standIn: StandIn;

beforeEach(async () => {
  nowMs = Date.UTC(2027, 0, 1);
  standIn = await startStandIn({ origin, nowMs: () => nowMs });
});
afterEach(() => standIn.close());

const ask = (path: string) => fetch(standIn.url + path);
const sky = async () => (await ask(AREA)).json();

test('a flight with no speed stays where it was put', async () => {
  standIn.setFlights([{ bearingDeg: 60, distanceM: 9000, altBaroFt: 3000 }]);
  nowMs += 60_000;
  const [aircraft] = await sky();
  expect(distanceM(origin, aircraft)).toBeCloseTo(9000, 0);
  expect(bearingDeg(origin, aircraft)).toBeCloseTo(60, 2);
  expect(aircraft).toMatchObject({
    icao24: '400001',
    altBaroFt: 3000,
    lastSeenAt: new Date(nowMs).toISOString(),
  });
  expect(aircraft).not.toHaveProperty('distanceM');
});

test('an amended flight carries on from where it is', async () => {
  standIn.setFlights([{ groundSpeedKt: 240, trackDeg: 90, vertRateFpm: -600 }]);
  nowMs += 30_000;
  standIn.amend('400001', { squawk: '7700' });
  nowMs += 30_000;
  const [aircraft] = await sky();
  expect(distanceM(origin, aircraft)).toBeCloseTo(240 * MPS_PER_KT * 60, 0);
  expect(aircraft).toMatchObject({ squawk: '7700', altBaroFt: 4400 });
  standIn.amend('400001', { distanceM: 500 });
  expect(distanceM(origin, (await sky())[0])).toBeCloseTo(500, 0);
});

test('half a turn ends one diameter to the right, flying back', async () => {
  standIn.setFlights([{ groundSpeedKt: 180, turnRateDegS: 3 }]);
  nowMs += 60_000;
  const [aircraft] = await sky();
  const diameterM = (180 * MPS_PER_KT * 120) / Math.PI;
  expect(distanceM(origin, aircraft)).toBeCloseTo(diameterM, 0);
  expect(bearingDeg(origin, aircraft)).toBeCloseTo(90, 1);
  expect(aircraft.trackDeg).toBeCloseTo(180, 0);
});

test('a mistake in a script is named', () => {
  expect(() => standIn.amend('abcdef', {})).toThrow('abcdef');
  expect(() => standIn.setRoute('BAW1', ['EGLL', 'QQQQ'])).toThrow('QQQQ');
});

test('each endpoint fails alone, and every request is recorded', async () => {
  standIn.setRoute('BAW117', ['EGLL', 'KJFK']);
  const statuses = async () => [
    (await ask(AREA)).status,
    (await ask('/route?callsign=BAW117')).status,
    (await ask('/article?type=A320')).status,
  ];
  standIn.fail(503);
  standIn.fail(500, 'article');
  expect(await statuses()).toEqual([503, 200, 500]);
  expect((await ask(`/demo${AREA}`)).status).toBe(200);
  standIn.fail(null);
  standIn.setRoute('BAW117', null);
  expect(await statuses()).toEqual([200, 404, 200]);
  expect(standIn.requests).toHaveLength(6);
  expect(standIn.requests[1]).toEqual({
    endpoint: 'route',
    query: { callsign: 'BAW117' },
    atMs: nowMs,
  });
});

test('a hung request is answered when the failure ends', async () => {
  standIn.fail('hang', 'article');
  const answered = vi.fn();
  const asking = ask('/article?type=A320').then(answered);
  await vi.waitUntil(() => standIn.requests.length === 1);
  await sky();
  expect(answered).not.toHaveBeenCalled();
  standIn.fail(null, 'article');
  await asking;
  expect(answered.mock.lastCall?.[0].status).toBe(200);
});
