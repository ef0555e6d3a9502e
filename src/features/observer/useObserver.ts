import { create } from 'zustand';
import { locator } from '../../device/location';
import type { LocationReport } from '../../device/location/types';
import type { ManualLocation } from '../settings/preferences';
import { usePreferences } from '../settings/usePreferences';
import { observerAt, settle } from './settle';
import type { Observer } from './types';

type GpsState = LocationReport['kind'] | 'checking';

interface ObserverState {
  readonly observer: Observer | null;
  readonly gps: GpsState;
  /** Times that the user has asked for GPS since they last typed a place. */
  readonly gpsRequests: number;
}

export const useObserver = create<ObserverState>(() => ({
  observer: null,
  gps: 'checking',
  gpsRequests: 0,
}));

/** A typed place stays in use until GPS has really given a fix. */
export async function requestGps(): Promise<void> {
  await locator.ask();
  useObserver.setState(({ gpsRequests }) => ({ gpsRequests: gpsRequests + 1 }));
}

export function applyManualLocation(place: ManualLocation | null): void {
  if (place) {
    const observer = observerAt(place, 'manual', Date.now());
    useObserver.setState({ observer, gps: 'checking', gpsRequests: 0 });
  } else if (useObserver.getState().observer?.source === 'manual') {
    useObserver.setState({ observer: null });
  }
}

export function applyReport(report: LocationReport): void {
  const held = useObserver.getState();
  const gps = report.kind;
  const isWithdrawn =
    (gps === 'denied' || gps === 'unasked') && held.observer?.source === 'gps';
  const kept = isWithdrawn ? null : held.observer;
  const observer = gps === 'fix' ? settle(kept, report.fix, Date.now()) : kept;
  if (observer !== held.observer || gps !== held.gps) {
    useObserver.setState({ observer, gps });
  }
  if (gps === 'fix' && usePreferences.getState().manualLocation) {
    usePreferences.setState({ manualLocation: null });
  }
}
