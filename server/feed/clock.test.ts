import { expect, test } from 'vitest';
import { feedText, ROW } from '../testing/feedServer';
import { repeat, useVirtualClock, virtualFeed } from '../testing/virtualFeed';

useVirtualClock();

const HOUR_MS = 3_600_000;
const httpDate = (atMs) => new Date(atMs).toUTCString();

async function agesS(answerAt) {
  const { poll, upstream } = virtualFeed();
  upstream.latencyMs = 0;
  upstream.answer = () => {
    const { now, headers } = answerAt(Date.now(), upstream.queries.length);
    return { text: feedText([ROW], now), headers };
  };
  const polls = await repeat(4, 5000, () => poll());
  return polls.map(({ status, ageMs }) =>
    status === 200 ? Math.round(ageMs / 1000) : status,
  );
}

test.each([0, 20_000, -20_000, HOUR_MS, -500 * HOUR_MS])(
  'a receiver whose clock is %i ms off shows its true lag',
  async (offMs) => {
    const ages = await agesS((nowMs) => ({
      now: nowMs + offMs - 8000,
      headers: { date: httpDate(nowMs + offMs) },
    }));
    expect(ages).toEqual([8, 8, 8, 8]);
  },
);

test.each([HOUR_MS, -HOUR_MS, 10_000])(
  'a clock %i ms off behind a proxy with the right time is followed',
  async (offMs) => {
    const ages = await agesS((nowMs) => ({
      now: nowMs + offMs,
      headers: { date: httpDate(nowMs) },
    }));
    expect(ages).toEqual([0, 0, 0, 0]);
  },
);

test('lag that appears later shows even when the clock is wrong', async () => {
  const ages = await agesS((nowMs, count) => ({
    now: nowMs - HOUR_MS - (count > 2 ? 4000 : 0),
  }));
  expect(ages).toEqual([0, 0, 4, 4]);
});

test('a receiver that corrects its clock is followed at once', async () => {
  const ages = await agesS((nowMs, count) => ({
    now: count > 2 ? nowMs : nowMs - HOUR_MS,
  }));
  expect(ages).toEqual([0, 0, 0, 0]);
});

test('the file of a receiver that died long ago is never served', async () => {
  const diedAtMs = Date.now() - HOUR_MS;
  const ages = await agesS((nowMs) => ({
    now: diedAtMs,
    headers: { date: httpDate(nowMs), 'last-modified': httpDate(diedAtMs) },
  }));
  expect(ages).toEqual([503, 503, 503, 503]);
});
