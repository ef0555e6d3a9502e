import { expect, test, vi } from 'vitest';
import { LONDON, useVirtualClock } from '../testing/virtualFeed';
import { pacedDemoSources } from './sources';

useVirtualClock();

test('a rush of new places is staged at a pace, and a known one never waits', async () => {
  const { traffic } = pacedDemoSources();
  await traffic(LONDON);
  const rush = Array.from({ length: 50 }, (_, lat) =>
    traffic({ ...LONDON, lat }).then(
      () => 200,
      ({ statusCode }) => statusCode,
    ),
  );
  expect((await traffic(LONDON)).picture.aircraft).not.toEqual([]);
  await vi.advanceTimersByTimeAsync(3000);
  const statuses = await Promise.all(rush);
  expect(statuses.filter((status) => status === 200)).toHaveLength(10);
  expect(new Set(statuses)).toEqual(new Set([200, 503]));
});
