import fc from 'fast-check';
import { expect, test } from 'vitest';
import { apartPt, polar, rotator } from '../projection';
import { seatsAlong, seatsAround } from './seats';

const range = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
const ANCHOR = { x: 20, y: -35 };
const NO_SHIFT = { x: 0, y: 0 };
const shifts = fc
  .tuple(range(0, 360), range(0, 24))
  .map((way) => polar(...way));
const seatings = fc.record({
  radiusPt: range(4, 18),
  size: fc.record({ widthPt: range(20, 90), heightPt: range(11, 36) }),
  index: fc.nat(59),
  upDeg: range(-360, 360),
});

function seatOf({ radiusPt, size, index, upDeg }, shift) {
  return seatsAround(ANCHOR, radiusPt, size, 1).seatAt(index, upDeg, shift);
}

/** From a point to the upright label, as on screen. */
function gapTo({ middle }, point, { size, upDeg }) {
  const { x, y } = rotator(-upDeg)({
    x: point.x - middle.x,
    y: point.y - middle.y,
  });
  return Math.hypot(
    Math.max(0, Math.abs(x) - size.widthPt / 2),
    Math.max(0, Math.abs(y) - size.heightPt / 2),
  );
}

test('a label is clear of its blip, and its leader joins the two', () => {
  fc.assert(
    fc.property(seatings, shifts, (given, shift) => {
      const seat = seatOf(given, shift);
      const [from, to] = seat.leader;
      expect(gapTo(seat, ANCHOR, given)).toBeGreaterThan(given.radiusPt + 2);
      expect(apartPt(from, ANCHOR)).toBeCloseTo(given.radiusPt);
      expect(gapTo(seat, to, given)).toBe(0);
    }),
  );
});

test('a seat keeps its compass side however the dial turns', () => {
  const wayOf = (given) => {
    const { middle } = seatOf(given, NO_SHIFT);
    const outPt = apartPt(middle, ANCHOR);
    return {
      x: (middle.x - ANCHOR.x) / outPt,
      y: (middle.y - ANCHOR.y) / outPt,
    };
  };
  fc.assert(
    fc.property(seatings, (given) => {
      expect(apartPt(wayOf(given), wayOf({ ...given, upDeg: 0 }))).toBeCloseTo(
        0,
      );
    }),
  );
});

test('a ring’s label yields along its ring', () => {
  fc.assert(
    fc.property(
      range(25, 170),
      fc.nat(23),
      shifts,
      (radiusPt, index, shift) => {
        const { middle } = seatsAlong(radiusPt).seatAt(index, 0, shift);
        expect(apartPt(middle, NO_SHIFT)).toBeCloseTo(radiusPt);
      },
    ),
  );
});

test('no seat costs less than one before it, so a search can stop early', () => {
  const size = { widthPt: 48, heightPt: 24 };
  for (const { count, costAt } of [
    seatsAround(ANCHOR, 9, size, 1),
    seatsAlong(80),
  ]) {
    const costs = Array.from({ length: count }, (_, index) => costAt(index));
    expect(costs).toEqual([...costs].sort((a, b) => a - b));
  }
});
