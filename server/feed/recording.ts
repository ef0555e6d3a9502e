import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { messageOf } from '../log';
import { type FeedAnswer, parseFeed } from './parse';

const GZIP_MAGIC = Buffer.from([0x1f, 0x8b]);
const MAX_TEXT_BYTES = 500 * 2 ** 20;

function textOf(path: string): string {
  try {
    const bytes = readFileSync(path);
    return new TextDecoder().decode(
      bytes.subarray(0, 2).equals(GZIP_MAGIC)
        ? gunzipSync(bytes, { maxOutputLength: MAX_TEXT_BYTES })
        : bytes,
    );
  } catch (cause) {
    throw new Error(`Cannot read ${path}: ${messageOf(cause)}`, { cause });
  }
}

function answerAt(place: string, text: string): FeedAnswer {
  try {
    return parseFeed(text);
  } catch (cause) {
    throw new Error(`${place} is ${messageOf(cause)}`, { cause });
  }
}

/** The answers of a `.json` or `.jsonl` file, plain or gzipped, oldest first. */
export function readRecording(path: string): FeedAnswer[] {
  const text = textOf(path);
  if (text.trim() === '') throw new Error(`${path} is empty`);
  if (/^\s*\[/.test(text)) {
    throw new Error(`${path} is a JSON list; write one answer a line instead`);
  }
  // In one answer spread over lines, the first line never closes its brace.
  const isAnswerPerLine =
    /\.(jsonl|ndjson)(\.gz)?$/i.test(path) || /^\s*\{.*\}\s*\n\s*\{/.test(text);
  if (!isAnswerPerLine) return [answerAt(path, text)];
  return text
    .split('\n')
    .flatMap((line, index) =>
      line.trim() === '' ? [] : [answerAt(`${path}, line ${index + 1},`, line)],
    )
    .sort((a, b) => a.feedAtMs - b.feedAtMs);
}
