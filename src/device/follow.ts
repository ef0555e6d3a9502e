import type { Unwatch } from './types';

/** Makes a subscription that opens later safe to end at any moment. */
export function follow<Value>(
  open: (emit: (value: Value) => void) => Promise<Unwatch | null>,
  listener: (value: Value) => void,
  failure: NoInfer<Value>,
): Unwatch {
  let isEnded = false;
  let close: Unwatch | null = null;
  const emit = (value: Value): void => {
    if (!isEnded) listener(value);
  };
  open(emit).then(
    (opened) => {
      if (isEnded) opened?.();
      else close = opened;
    },
    () => emit(failure),
  );
  return () => {
    isEnded = true;
    close?.();
    close = null;
  };
}
