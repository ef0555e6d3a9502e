import { createStore } from 'zustand/vanilla';
import type { Unwatch } from '../../device/types';
import { unwatchAll } from '../../device/unwatchAll';
import type { ScopeSky } from '../scope/types';
import { closestAtMs, unseenOf } from './outlook';
import { useAlerts } from './pro/raiseAlerts';
import { useSky } from './useSky';

/** What the scope draws. It is a store, so that a tick renders nothing. */
export const scopeFeed = createStore<ScopeSky | null>(() => null);

function refresh(): void {
  const sky = useSky.getState();
  const { viewpoint, inView, focused, health } = sky;
  const unseen = unseenOf(sky);
  const marks = [...new Set([...unseen, ...useAlerts.getState().marks])];
  const isGrey =
    health.kind === 'holding' ? health.isGrey : health.kind !== 'live';
  scopeFeed.setState(
    viewpoint && {
      viewpoint,
      inView,
      focused,
      marks,
      closestAtMs: closestAtMs(sky),
      isGrey,
    },
    true,
  );
}

export function feedScope(): Unwatch {
  refresh();
  return unwatchAll(
    useSky.subscribe((now, before) => {
      // Each step that moves anything surveys the sky anew; a touch does not.
      if (now.sightings !== before.sightings) refresh();
    }),
    useAlerts.subscribe((now, before) => {
      if (now.marks !== before.marks) refresh();
    }),
  );
}
