export type Unwatch = () => void;

/** Calls the listener with the current value once known, then on each change. */
export type Watch<Value> = (listener: (value: Value) => void) => Unwatch;
