import { expect, test } from 'vitest';
import {
  inline,
  showAltitude,
  showDistance,
  showDuration,
  showSpeed,
  showVerticalRate,
  trendOf,
} from './units';

test.each([
  [showAltitude, 35_000, '35,000 ft', '10,670 m'],
  [showAltitude, -100, '−100 ft', '−30 m'],
  [showAltitude, -5, '0 ft', '0 m'],
  [showVerticalRate, -1280, '1,280 ft/min', '6.5 m/s'],
  [showSpeed, 540, '540 kt', '1,000 km/h'],
  [showDistance, 22_224, '12.0 nm', '22.2 km'],
  [showDistance, 99_960, '54.0 nm', '100 km'],
])('%o shows %d as %s or %s', (show, value, imperial, metric) => {
  expect(inline(show(value, 'imperial'))).toBe(imperial);
  expect(inline(show(value, 'metric'))).toBe(metric);
});

test('durations carry into minutes after rounding', () => {
  expect([-3, 42, 59.6, 70].map(showDuration)).toEqual([
    '0 s',
    '42 s',
    '1 min',
    '1 min 10 s',
  ]);
});

test('level is within 300 ft/min either way', () => {
  expect([-301, -300, 300, 301].map(trendOf)).toEqual([
    'descending',
    'level',
    'level',
    'climbing',
  ]);
});
