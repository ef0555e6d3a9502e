import { expect, onTestFinished, test } from 'vitest';
import { startFeedServer } from '../testing/feedServer';
import { createGet } from './get';

test('an extra header replaces a default one, however it is capitalised', async () => {
  const feed = await startFeedServer();
  onTestFinished(feed.stop);
  const headers = { 'User-Agent': 'Partner/2' };
  await createGet()(feed.url, { timeoutMs: 30_000, maxBytes: 1000, headers });
  expect(feed.requests[0].headers['user-agent']).toBe('Partner/2');
});
