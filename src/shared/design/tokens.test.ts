import { describe, expect, test } from 'vitest';
import { PALETTES } from './tokens';

// WCAG 2's relative luminance.
function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const on = (grounds, hues) =>
  grounds.flatMap((ground) => hues.map((hue) => [hue, ground]));

const PAIRS = [
  ...on(
    ['page', 'panel', 'well'],
    [
      'print',
      'pencil',
      'beacon-print',
      'fault',
      'military',
      'special',
      'amber-print',
    ],
  ),
  ...on(['hero', 'hero-well'], ['hero-print', 'hero-pencil', 'hero-beacon']),
  ...on(['military', 'special'], ['on-tag']),
  ['on-beacon', 'beacon'],
  ['on-amber', 'amber'],
];

describe.each(Object.entries(PALETTES))('%s', (_theme, palette) => {
  test.each(PAIRS)('%s reads on %s', (hue, ground) => {
    const [a, b] = [hue, ground].map((name) => luminance(palette[name]) + 0.05);
    expect(Math.max(a / b, b / a)).toBeGreaterThanOrEqual(4.5);
  });
});
