import { expect, test } from 'vitest';
import { apartPt } from '../projection';
import { frameOf } from '../testing/watch';
import { floorOf } from './floor';
import { STILL, touches } from './room';
import { labelAt } from './seating';
import { yielding } from './yielding';

const { plot, layout } = frameOf([{ bearingDeg: 0, distanceM: 9000 }]);
const { request } = layout.labels.find(({ key }) => key === '400001');
const start = labelAt(request, 0, floorOf(plot, 0, false));

/** The label at each draw while a disc comes down on it. */
function* pressed(draws) {
  let label = start;
  for (let draw = 0; draw < draws; draw++) {
    const { x, y, halfHeightPt } = start.room;
    const at = { x: x + 10, y: y - halfHeightPt - 12 + draw };
    const disc = {
      ...at,
      halfWidthPt: 0,
      halfHeightPt: 0,
      radiusPt: 6,
      anchor: at,
    };
    const floor = floorOf(plot, 0, false);
    floor.taken.push(disc);
    const was = label;
    label = yielding(labelAt(request, 0, floor, was.shift), floor);
    yield { label, was, disc };
  }
}

test('a label slides away from what closes in, in small steps', () => {
  for (const { label, was, disc } of pressed(18)) {
    expect(touches(label.room, disc, 1)).toBe(false);
    expect(apartPt(label.room, was.room)).toBeLessThanOrEqual(1.5);
  }
});

test('it stands still until then, and gives only so much', () => {
  const steps = [...pressed(50)];
  expect(steps[1].label.shift).toBe(STILL);
  for (const { label } of steps) {
    expect(apartPt(label.shift, STILL)).toBeLessThan(24.01);
  }
});

test('it goes back to its seat once the way is clear', () => {
  let { label } = [...pressed(18)].at(-1);
  expect(apartPt(label.shift, STILL)).toBeGreaterThan(10);
  for (let draw = 0; draw < 70; draw++) {
    label = yielding(label, floorOf(plot, 0, false));
  }
  expect(label.room).toEqual(start.room);
});
