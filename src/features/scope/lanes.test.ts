import { expect, test } from 'vitest';
import { dialOf } from './dial';
import { nextFrame } from './frame';
import { apartPt } from './projection';
import { audit } from './testing/audit';
import { crowd, scripted, viewpointOf, watch } from './testing/watch';

const frames = [...watch(scripted(crowd(300), 15), viewpointOf())];
const last = frames.at(-1);
const [resting] = last.plot.lanes[0].blips;

function after(change) {
  const input = { ...last.plot.input, ...change };
  const { plot } = nextFrame(last, input, 0, Math.ceil(last.dueMs));
  return plot.blips.filter(({ icao24 }) => icao24 === resting.icao24);
}

test('most of a packed sky rests, and each aircraft is drawn once, in small steps', () => {
  const { active, blips } = last.plot;
  expect(active.length).toBeLessThan(100);
  expect(new Set(blips.map(({ icao24 }) => icao24)).size).toBe(300);
  expect(blips).toHaveLength(300);
  expect(audit(frames).longestStepPt).toBeLessThanOrEqual(1.5);
  expect(audit(frames).astray).toBe(0);
});

test('nothing rests in a sky that is not packed', () => {
  for (const { plot } of watch(scripted(crowd(80), 5), viewpointOf())) {
    expect(plot.lanes).toEqual([]);
  }
});

test('a resting blip shows an emergency, the focus, an outage or its leaving at the next draw', () => {
  const { inView } = last.plot.input;
  const own = inView.find(({ icao24 }) => icao24 === resting.icao24);
  const others = inView.filter((sighting) => sighting !== own);
  const aircraft = { ...own.track.aircraft, squawk: '7700' };
  const squawking = { ...own, track: { ...own.track, aircraft } };
  expect(after({ inView: [...others, squawking] })).toMatchObject([
    { member: { standing: 'emergency' } },
  ]);
  expect(after({ focused: own })).toMatchObject([{ isFocus: true }]);
  expect(after({ isGrey: true })).toMatchObject([{ isStale: true }]);
  expect(after({ inView: others })).toMatchObject([
    { member: { isLeaving: true } },
  ]);
});

test('a labelled blip is never put in a lane, even on a tablet', () => {
  const view = { dial: dialOf(700, 1) };
  let labelled = [];
  for (const { plot, layout } of watch(
    scripted(crowd(300), 30),
    viewpointOf(),
    view,
  )) {
    const resting = plot.lanes.flatMap(({ blips }) => blips);
    expect(resting.filter(({ icao24 }) => labelled.includes(icao24))).toEqual(
      [],
    );
    labelled = layout.labels.map(({ key }) => key);
  }
});

test('a sky that empties and fills again loses and doubles no blip', () => {
  const { input } = last.plot;
  let frame = last;
  for (const count of [290, 60, 100, 300]) {
    const next = { ...input, inView: input.inView.slice(0, count) };
    const endMs = frame.plot.atMs + 1000;
    while (frame.plot.atMs < endMs) {
      frame = nextFrame(frame, next, 0, Math.ceil(frame.dueMs));
    }
    const addresses = (list) => list.map(({ icao24 }) => icao24).sort();
    expect(addresses(frame.plot.blips)).toEqual(addresses(next.inView));
  }
});

test('a resting trail still starts under its blip', () => {
  for (const { plot } of frames) {
    for (const { blip, points } of plot.trails) {
      const now = plot.blips.find(({ icao24 }) => icao24 === blip.icao24);
      expect(apartPt(points[0], now)).toBeLessThanOrEqual(1.5);
    }
  }
});
