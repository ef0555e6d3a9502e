import type { Store } from './types';

export interface Keepable<Value> {
  /** Anything that survives JSON, `null` included. */
  readonly value: Value;
  readonly ttlMs: number;
}

/** Look-ups of one key share one load, and a load that throws is not kept. */
export function cached<Value>(
  store: Store,
  prefix: string,
  load: (key: string) => Promise<Keepable<Value>>,
): (key: string) => Promise<Value> {
  const underWay = new Map<string, Promise<Value>>();

  async function read(key: string): Promise<Value> {
    const text = await store.get(`${prefix}:${key}`);
    if (text !== undefined) return JSON.parse(text);
    const { value, ttlMs } = await load(key);
    await store.set(`${prefix}:${key}`, JSON.stringify(value), ttlMs);
    return value;
  }

  return (key) => {
    const reading =
      underWay.get(key) ?? read(key).finally(() => underWay.delete(key));
    underWay.set(key, reading);
    return reading;
  };
}
