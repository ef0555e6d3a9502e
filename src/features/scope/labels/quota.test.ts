import { expect, test } from 'vitest';
import { dialOf } from '../dial';
import { quotaOf } from './quota';

const forced = (sizePt, fontScale) =>
  quotaOf(dialOf(sizePt, fontScale), false).rounds.at(-1)[0];

test('eight labels are forced on every dial at the usual text size', () => {
  for (const sizePt of [260, 284, 358, 800]) expect(forced(sizePt, 1)).toBe(8);
});

test('large text on a small dial forces fewer', () => {
  expect(forced(284, 1.35)).toBe(5);
  expect(forced(270, 2)).toBe(3);
});
