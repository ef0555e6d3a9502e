import { magvar } from 'magvar';
import { wrapDeg } from '../../shared/geo/angles';
import type { Compass } from './types';

/** Android's browsers send this event. Others send none, or one of nulls. */
const EVENT = 'deviceorientationabsolute';

export const browserCompass: Compass = {
  watch(place, listener) {
    const declinationDeg = magvar(place.lat, place.lon);
    const onTurn = ({ alpha }: DeviceOrientationEvent): void => {
      if (alpha === null) {
        listener({ kind: 'unavailable', lack: 'sensor' });
        return;
      }
      // Alpha runs anticlockwise from magnetic north.
      const deg = wrapDeg(screen.orientation.angle + declinationDeg - alpha);
      listener({ kind: 'heading', deg });
    };
    window.addEventListener(EVENT, onTurn);
    return () => window.removeEventListener(EVENT, onTurn);
  },
};
