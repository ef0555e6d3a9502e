import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createDrawLoop } from './drawLoop';
import { inputOf, START_MS, skyOf, VIEW } from './testing/watch';

beforeEach(() => vi.useFakeTimers({ now: START_MS }));
afterEach(() => vi.useRealTimers());

function running(flights) {
  const loop = createDrawLoop();
  const sky = createStore(() => inputOf(skyOf(flights)));
  const stop = loop.run(sky, VIEW, Date.now);
  vi.advanceTimersByTime(1000);
  const drawn = vi.fn();
  loop.frames.subscribe(drawn);
  return { loop, sky, stop, drawn };
}

test('a moving sky draws until it is stopped', () => {
  const { stop, drawn } = running([
    { distanceM: 2000, groundSpeedKt: 250, trackDeg: 90 },
  ]);
  vi.advanceTimersByTime(1000);
  expect(drawn).toHaveBeenCalled();
  stop();
  expect(vi.getTimerCount()).toBe(0);
});

test('a still sky keeps no timer, and a turn lays out its labels once', () => {
  const { loop, drawn } = running([]);
  expect(vi.getTimerCount()).toBe(0);
  loop.turnTo(1);
  loop.turnTo(3);
  vi.advanceTimersByTime(1000);
  expect(loop.frames.getState().layout.upDeg).toBe(3);
  expect(drawn).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});

test('a wide turn does not wait', () => {
  const { loop } = running([]);
  loop.turnTo(-40);
  vi.advanceTimersByTime(1);
  expect(loop.frames.getState().layout.upDeg).toBe(-40);
});

test('a new sky wakes a still scope, until it is stopped', () => {
  const { loop, sky, stop } = running([]);
  sky.setState(inputOf(skyOf([{ distanceM: 2000 }])));
  vi.advanceTimersByTime(50);
  expect(loop.frames.getState().plot.focus.icao24).toBe('400001');
  stop();
  sky.setState(inputOf(skyOf([])));
  expect(vi.getTimerCount()).toBe(0);
});

test('a sky clock that is set forward draws at once', () => {
  const { sky, drawn } = running([
    { distanceM: 20_000, altBaroFt: 30_000, groundSpeedKt: 100, trackDeg: 90 },
  ]);
  vi.setSystemTime(Date.now() + 10_000);
  sky.setState({ isGrey: true });
  vi.advanceTimersByTime(1);
  expect(drawn).toHaveBeenCalled();
});
