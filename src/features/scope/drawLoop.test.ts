import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createDrawLoop } from './drawLoop';
import { inputOf, START_MS, skyOf } from './testing/watch';

beforeEach(() => vi.useFakeTimers({ now: START_MS }));
afterEach(() => vi.useRealTimers());

function running(flights) {
  const loop = createDrawLoop();
  const stop = loop.run(inputOf(skyOf(flights)), Date.now);
  vi.advanceTimersByTime(1000);
  const drawn = vi.fn();
  loop.frames.subscribe(drawn);
  return { loop, stop, drawn };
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

test('a still sky keeps no timer, and a turn that moves no label renders nothing', () => {
  const { loop, drawn } = running([]);
  expect(vi.getTimerCount()).toBe(0);
  loop.turnTo(6);
  vi.advanceTimersByTime(1000);
  expect(loop.lastFrame().layout.upDeg).toBe(6);
  expect(drawn).not.toHaveBeenCalled();
  expect(vi.getTimerCount()).toBe(0);
});
