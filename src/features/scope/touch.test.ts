import { expect, test } from 'vitest';
import { rotator } from './projection';
import { frameOf, skyOf } from './testing/watch';
import { nextTap } from './touch';

const HIGH = { distanceM: 500 };
const CLUSTER = [9000, 9600, 10_400].map((distanceM) => ({
  bearingDeg: 90,
  distanceM,
  altBaroFt: 9000,
}));
const frame = frameOf([HIGH, ...CLUSTER], { centre: 'observer' });
const [, first] = frame.plot.blips;

function tap(at, last = null, nowMs = 0, on = frame, upDeg = 0) {
  return nextTap(last, on, { at, upDeg }, nowMs);
}

test('a tap takes the nearest blip within 22 pt, and nothing beyond', () => {
  const unlabelled = { ...frame, layout: { ...frame.layout, labels: [] } };
  const at = (gapPt) => ({ x: first.x - gapPt, y: first.y });
  expect(tap(at(21), null, 0, unlabelled).cluster[0]).toBe('400002');
  expect(tap(at(23), null, 0, unlabelled).cluster).toEqual([]);
});

test('a tap follows the turn of the dial', () => {
  expect(tap(rotator(-90)(first), null, 0, frame, 90).cluster[0]).toBe(
    '400002',
  );
});

test('repeated taps step through a cluster, even once the scope has glided away', () => {
  const glided = frameOf([HIGH, ...CLUSTER], {
    focused: skyOf([HIGH, ...CLUSTER]).inView[1],
  });
  let last = tap(first);
  const taken = [last.cluster[0]];
  for (const nowMs of [800, 1600, 2400]) {
    last = tap(first, last, nowMs, glided);
    taken.push(last.cluster[0]);
  }
  expect(taken).toEqual(['400002', '400003', '400004', '400002']);
  expect(tap({ x: 0, y: 0 }, last, 9000, glided).cluster[0]).toBe('400003');
});

test('a tap on a label takes its aircraft', () => {
  const alone = frameOf([HIGH]);
  const { room } = alone.layout.labels.find(({ key }) => key === '400001');
  const far = {
    x: room.x + Math.sign(room.x) * (room.halfWidthPt - 1),
    y: room.y,
  };
  expect(tap(far, null, 0, alone).cluster).toEqual(['400001']);
});

test('out of view, only an emergency can be tapped', () => {
  const low = { distanceM: 40_000, altBaroFt: 1000 };
  const { sightings } = skyOf([
    { ...low, dbFlags: 1 },
    { ...low, bearingDeg: 180, squawk: '7700' },
  ]);
  const marked = frameOf([], { marks: sightings });
  const taken = marked.plot.blips.map(
    (blip) => tap(blip, null, 0, marked).cluster,
  );
  expect(taken).toEqual([['400002'], []]);
});

test('a label is taken when the only blip in reach has the focus already', () => {
  const shown = frameOf([
    { distanceM: 500 },
    { bearingDeg: 90, distanceM: 9000 },
  ]);
  const label = shown.layout.labels.find(({ key }) => key === '400002');
  const at = { x: 21, y: 0 };
  const labels = [{ ...label, room: { ...label.room, ...at } }];
  const beside = { ...shown, layout: { ...shown.layout, labels } };
  expect(tap(at, null, 0, beside).cluster[0]).toBe('400002');
});
