import { once } from 'node:events';
import { Redis } from 'iovalkey';
import { logError, messageOf } from '../log';
import { createMemoryStore, wholeTtl } from './memory';
import type { Store } from './types';

/** The number changes with the shape of the values, so versions never mix. */
const KEY_PREFIX = 'overhead:1:';
const TIMEOUT_MS = 1000;
/** After a failure it is left alone this long, so that a hang costs one wait. */
const REST_MS = 5000;

const CLAIM = `
  if redis.call('SET', KEYS[1], '', 'PX', ARGV[1], 'NX') then return 0 end
  return math.max(1, redis.call('PTTL', KEYS[1]))`;

/** Writes go to memory too, which takes over while Valkey is away. */
export async function connectValkeyStore(url: string): Promise<Store> {
  const memory = createMemoryStore();
  const valkey = new Redis(url, {
    keyPrefix: KEY_PREFIX,
    connectTimeout: TIMEOUT_MS,
    commandTimeout: TIMEOUT_MS,
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
  });
  let isFailing = false;
  let restUntilMs = 0;

  function noteFailure(error: unknown): void {
    if (!isFailing)
      logError(`Valkey failed, using memory: ${messageOf(error)}`);
    isFailing = true;
  }

  const isShared = (): boolean =>
    valkey.status === 'ready' && performance.now() >= restUntilMs;

  /** Undefined when Valkey did not answer. */
  async function ask<Reply>(
    command: () => Promise<Reply>,
  ): Promise<Reply | undefined> {
    if (!isShared()) return undefined;
    try {
      const reply = await command();
      isFailing = false;
      return reply;
    } catch (error) {
      noteFailure(error);
      restUntilMs = performance.now() + REST_MS;
      return undefined;
    }
  }

  valkey.on('error', noteFailure);
  const signal = AbortSignal.timeout(2 * TIMEOUT_MS);
  await once(valkey, 'ready', { signal }).catch(noteFailure);

  return {
    isShared,
    get: async (key) => (await ask(() => valkey.get(key))) ?? memory.get(key),
    async set(key, text, ttlMs) {
      await memory.set(key, text, ttlMs);
      await ask(() => valkey.set(key, text, 'PX', wholeTtl(ttlMs)));
    },
    async claim(key, ttlMs) {
      const leftMs = await ask(() =>
        valkey.eval(CLAIM, 1, key, wholeTtl(ttlMs)),
      );
      return typeof leftMs === 'number' ? leftMs : memory.claim(key, ttlMs);
    },
    close: () => valkey.disconnect(),
  };
}
