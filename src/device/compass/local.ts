import { localValue } from '../localValue';
import type { Compass, CompassLack, CompassReport } from './types';

interface LocalCompass extends Compass {
  readonly point: (deg: number) => void;
  readonly fail: (lack: CompassLack) => void;
}

/** Silent until it is pointed, as a phone with no compass is. */
export function makeLocalCompass(): LocalCompass {
  const latest = localValue<CompassReport | null>(null);
  return {
    watch: (_place, listener) =>
      latest.watch((report) => report && listener(report)),
    point: (deg) => latest.set({ kind: 'heading', deg }),
    fail: (lack) => latest.set({ kind: 'unavailable', lack }),
  };
}
