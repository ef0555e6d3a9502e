import { expect, test } from 'vitest';
import { dialOf, fitDial } from './dial';

test.each([false, true])(
  'the dial is at least 260 pt in the smallest box (note: %s)',
  (hasNote) => {
    const { sizePt } = fitDial({ width: 328, height: 270 }, hasNote);
    expect(sizePt).toBeGreaterThanOrEqual(260);
    expect(sizePt).toBeLessThanOrEqual(270);
  },
);

test('marks grow on a tablet, and labels with the reader’s text size', () => {
  expect(dialOf(700, 1).markScale).toBeGreaterThan(1.5);
  expect(dialOf(358, 1.3).textScale / dialOf(358, 1).textScale).toBeCloseTo(
    1.3,
  );
  expect(dialOf(358, 1.3).markScale).toBe(dialOf(358, 1).markScale);
});
