import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pushFrom, touches } from './room';

const range = (min, max) => fc.integer({ min, max });
const rooms = fc.record({
  x: range(-30, 30),
  y: range(-30, 30),
  halfWidthPt: range(0, 30),
  halfHeightPt: range(0, 12),
  radiusPt: range(0, 18),
});

test('a push takes a room just clear of another', () => {
  fc.assert(
    fc.property(rooms, rooms, (other, room) => {
      const push = pushFrom(other, room, 3);
      expect(push !== null).toBe(touches(room, other, 3));
      if (!push) return;
      expect(touches(room, other, 2.99, push)).toBe(false);
      expect(touches(room, other, 3.01, push)).toBe(true);
    }),
  );
});
