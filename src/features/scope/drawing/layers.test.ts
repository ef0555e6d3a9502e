import { expect, test } from 'vitest';
import { crowd, frameOf, skyOf, viewpointOf } from '../testing/watch';
import { layersOf } from './layers';
import { SILHOUETTES } from './outlines';
import { outlinePath } from './paths';

const FOCUS = { distanceM: 500 };
const around = (flights) =>
  flights.map((flight, index) => ({
    bearingDeg: index * 80,
    distanceM: 8000,
    ...flight,
  }));
const layers = (flights, changes) => layersOf(frameOf(flights, changes).plot);
const hues = (found) =>
  new Set(found.flatMap(({ fill, stroke }) => [fill, stroke]));

test('a thousand aircraft take a few paths, and the focus is on top', () => {
  const found = layers(crowd(1000));
  expect(found.length).toBeLessThan(30);
  expect(found.at(-1)).toMatchObject({ fill: 'beacon' });
  const blips = found
    .filter(({ id }) => id.startsWith('blips'))
    .map(({ d }) => d)
    .join('');
  expect(blips.match(/M/g)).toHaveLength(999);
  expect(found.map(({ d }) => d).join('')).not.toContain('NaN');
});

test('military, special, operator and emergency differ by frame as well as hue', () => {
  const flights = around([
    { dbFlags: 1 },
    { dbFlags: 2 },
    { callsign: 'POLICE21' },
    { squawk: '7700' },
  ]);
  const frames = layers(flights).filter(({ id }) => id.endsWith('-frame'));
  expect(new Set(frames.map(({ stroke }) => stroke)).size).toBe(4);
  expect(new Set(frames.map(({ d }) => d.split('m')[1])).size).toBe(4);
});

test('amber shows for an emergency alone, and a held picture is grey', () => {
  const flights = [FOCUS, ...around([{ dbFlags: 1 }, { altBaroFt: 4200 }])];
  expect([...hues(layers(flights))].join()).not.toContain('amber');
  const grey = hues(layers(flights, { isGrey: true }));
  expect(grey).toContain('stale');
  expect(grey).not.toContain('beacon');
  expect(grey).not.toContain('military');
});

test('an emergency that is out of view is hollow', () => {
  const { sightings } = skyOf([
    { distanceM: 40_000, altBaroFt: 1000, squawk: '7700' },
  ]);
  const mark = layers([], { marks: sightings }).filter(({ id }) =>
    id.includes('emergency'),
  );
  expect(mark.map(({ fill }) => fill)).toEqual(['panel', undefined]);
});

test('blocked directions are shaded only round the observer', () => {
  const sectors = ['open', 'blocked', 'partly', ...Array(5).fill('open')];
  const viewpoint = { ...viewpointOf(), sectors };
  const shades = (centre) =>
    layers([FOCUS], { viewpoint, centre })
      .map(({ id }) => id)
      .filter((id) => sectors.includes(id));
  expect(shades('observer')).toEqual(['partly', 'blocked']);
  expect(shades('aircraft')).toEqual([]);
});

test.each(Object.keys(SILHOUETTES))(
  'the %s has its nose along its track',
  (shape) => {
    const [x, y] = outlinePath(SILHOUETTES[shape], { x: 0, y: 0 }, 90, 10)
      .split('m')[1]
      .match(/-?[\d.]+/g)
      .map(Number);
    expect(x).toBeGreaterThan(5);
    expect(y).toBeCloseTo(0);
  },
);
