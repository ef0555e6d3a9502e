import { expect, test } from 'vitest';
import { isEncyclopediaUrl } from './article';

test.each([
  ['https://en.wikipedia.org/wiki/Airbus_A320_family', true],
  ['https://en.m.wikipedia.org/', true],
  ['https://commons.wikimedia.org/wiki/File:A.jpg', true],
  ['http://en.wikipedia.org/wiki/A', false],
  ['https://en.wikipedia.org.example.com/', false],
  ['https://en.wikipedia.org@example.com/', false],
  ['https://notwikipedia.org/', false],
  ['https://example.com/?https://en.wikipedia.org/', false],
  ['mailto:someone@example.com', false],
])('%s is in the encyclopedia: %s', (url, isInside) => {
  expect(isEncyclopediaUrl(url)).toBe(isInside);
});
