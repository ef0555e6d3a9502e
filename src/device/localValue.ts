import type { Watch } from './types';

export interface LocalValue<Value> {
  readonly watch: Watch<Value>;
  readonly set: (value: Value) => void;
}

/** The local version of any device that only reports a value. */
export function localValue<Value>(initial: Value): LocalValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let current = initial;
  return {
    watch(listener) {
      listeners.add(listener);
      listener(current);
      return () => listeners.delete(listener);
    },
    set(value) {
      current = value;
      for (const listener of listeners) listener(value);
    },
  };
}
