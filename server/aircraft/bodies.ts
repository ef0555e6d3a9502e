import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { FeedAnswer } from '../feed/parse';
import type { Area } from '../sources';
import { keyOf, within } from './area';

const MAX_BODIES = 10_000;
const MAX_BYTES = 16 * 2 ** 20;

// Quality 2 packs aircraft as tightly as gzip does, in half the time.
const BROTLI = {
  params: {
    [constants.BROTLI_PARAM_QUALITY]: 2,
    [constants.BROTLI_PARAM_LGWIN]: 16,
  },
};

const ENCODERS = {
  br: (json: string) => brotliCompressSync(json, BROTLI),
  gzip: (json: string) => gzipSync(json),
  identity: (json: string) => Buffer.from(json),
};

export type Encoding = keyof typeof ENCODERS;

interface Body {
  /** Weak, so that an old body does not keep a whole world picture alive. */
  readonly picture: WeakRef<FeedAnswer>;
  readonly bytes: Uint8Array;
}

export interface Bodies {
  of(picture: FeedAnswer, area: Area, encoding: Encoding): Uint8Array;
  heldBytes(): number;
}

/** An area is cut, serialised and compressed once for each picture. */
export function createBodies(): Bodies {
  const bodies = new LRUCache<string, Body>({
    max: MAX_BODIES,
    maxSize: MAX_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length,
  });
  return {
    of(picture, area, encoding) {
      const key = `${encoding} ${keyOf(area)}`;
      const kept = bodies.get(key);
      if (kept?.picture.deref() === picture) return kept.bytes;
      const json = JSON.stringify(within(area, picture.aircraft));
      // Copied, because zlib's result is a view that pins a 16 KB block.
      const bytes = new Uint8Array(ENCODERS[encoding](json));
      bodies.set(key, { picture: new WeakRef(picture), bytes });
      return bytes;
    },
    heldBytes: () => bodies.calculatedSize,
  };
}
