import type { Unwatch } from '../../device/types';
import { unwatchAll } from '../../device/unwatchAll';
import { useObserver } from '../observer/useObserver';
import { usePreferences } from '../settings/usePreferences';
import { activeSectors } from '../visibility/myView';
import { sendToSky, useSky } from './useSky';

function update(): void {
  const spot = useObserver.getState().observer;
  if (!spot) return;
  const { reach, myView } = usePreferences.getState();
  const sectors = activeSectors(myView, spot);
  const held = useSky.getState().viewpoint;
  if (held?.spot === spot && held.reach === reach && held.sectors === sectors) {
    return;
  }
  sendToSky({ kind: 'viewpoint', viewpoint: { spot, reach, sectors } });
}

export function followViewpoint(): Unwatch {
  update();
  return unwatchAll(
    useObserver.subscribe(update),
    usePreferences.subscribe(update),
  );
}
