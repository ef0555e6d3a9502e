import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('with nothing set, or blanks, it listens on loopback and asks adsb.lol', () => {
  expect(readSettings({ PORT: ' ', FEED_URL: '' })).toMatchObject({
    PORT: 8787,
    HOST: '127.0.0.1',
    FEED_URL: 'https://api.adsb.lol/v2/point/{lat}/{lon}/{radiusNm}',
  });
});

test.each([
  'http://piaware.local:8080/data/aircraft.json',
  'http://10.0.0.2/?circle={lat},{lon},{radiusNm}',
  '../my recording.jsonl.gz',
  'C:\\recordings\\one.json',
])('FEED_URL may be %s', (FEED_URL) => {
  expect(readSettings({ FEED_URL }).FEED_URL).toBe(FEED_URL);
});

test.each([
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['FEED_URL', 'ftp://secret.test/'],
  ['FEED_URL', 'https://secret.test/{lat}/{lon}'],
  ['FEED_URL', 'https://secret.test/{lat}/{lon}/{radius}'],
  ['FEED_URL', 'https://me:secret@feed.test/'],
  ['FEED_URL', 'feed.test/all?key=secret'],
  ['FEED_URL', 'feed.test/secret/{lat}/{lon}/{radiusNm}'],
  ['FEED_URL', 'me:secret@feed.test/all'],
  ['FEED_HEADERS', 'x-api-key: secret'],
  ['FEED_HEADERS', '["secret"]'],
  ['FEED_HEADERS', '{"x-api-key":"secret\\nmore"}'],
  ['CONTACT', 'two\nlines'],
  ['ROUTES_URL', 'routes.test'],
  ['ARTICLES_URL', 'file:///articles'],
  ['VALKEY_URL', 'http://:secret@valkey.test'],
  ['RATE_LIMIT_PER_MIN', '-1'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/33'],
])('%s=%j is refused by name, and not repeated', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name}: must`));
  expect(read).not.toThrow('secret');
});
