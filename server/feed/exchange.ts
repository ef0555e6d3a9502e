import { createHash } from 'node:crypto';
import type { Store } from '../store/types';
import { type Centre, nameOf } from './coverage';
import { MAX_AGE_MS } from './freshness';
import { type Outcome, QUERY_TIMEOUT_MS } from './query';
import type { Board, Picture } from './types';

const BOARD_TTL_MS = 24 * 3_600_000;
/** Outlasts the slowest query, and frees the turn if its holder dies. */
const TURN_TTL_MS = QUERY_TIMEOUT_MS + 2000;
const BID_TTL_MS = 500;

/** What the instances that use one feed tell each other. */
export interface Exchange {
  board(): Promise<Board | undefined>;
  picture(centre: Centre): Promise<Picture | undefined>;
  /** Gives 0 when the turn is taken, or else the ms to wait. */
  takeTurn(waitingSinceMs: number): Promise<number>;
  endTurn(outcome: Outcome): Promise<void>;
}

export function createExchange(store: Store, feedUrl: string): Exchange {
  const feedId = createHash('sha256').update(feedUrl).digest('hex');
  const key = (name: string): string => `feed:${feedId.slice(0, 12)}:${name}`;

  async function read<Value>(name: string): Promise<Value | undefined> {
    const text = await store.get(key(name));
    return text === undefined ? undefined : JSON.parse(text);
  }

  function write(name: string, value: unknown, ttlMs: number): Promise<void> {
    return store.set(key(name), JSON.stringify(value), ttlMs);
  }

  return {
    board: () => read('board'),
    picture: (centre) => read(nameOf(centre)),
    async takeTurn(waitingSinceMs) {
      if (store.isShared()) {
        // The instance whose area has waited longest goes first.
        const bidMs = await read<number>('bid');
        if (bidMs !== undefined && bidMs < waitingSinceMs) return BID_TTL_MS;
        await write('bid', waitingSinceMs, BID_TTL_MS);
      }
      return store.claim(key('turn'), TURN_TTL_MS);
    },
    async endTurn({ board, picture }) {
      if (picture && store.isShared()) {
        await write(nameOf(picture.centre), picture, MAX_AGE_MS);
      }
      await write('board', board, BOARD_TTL_MS);
      await write('turn', 0, board.nextTurnAtMs - Date.now());
    },
  };
}
