import { create } from 'zustand';
import { useEntitlement } from '../../pro/useEntitlement';
import { freebiesFor } from '../../pro/useFreebies';
import { readRoute } from '../../routes/useRoute';
import type { SkyState } from '../types';
import { isUnderSheet } from './raiseAlerts';

/** The aircraft that has the free route, for as long as it stays in view. */
export const useRouteHolder = create<string | null>(() => null);

/** Spends the free route once a real one is on screen. */
export function trackFreeRoute(sky: SkyState): void {
  const { focused, inView } = sky;
  const holder = useRouteHolder.getState();
  if (!inView.some(({ icao24 }) => icao24 === holder)) {
    useRouteHolder.setState(null);
  }
  const freebies = freebiesFor(sky.traffic.isDemo);
  if (useEntitlement.getState().pro || freebies.getState().freeRouteUsed)
    return;
  if (!focused || isUnderSheet(sky)) return;
  if (readRoute(focused).kind !== 'found') return;
  useRouteHolder.setState(focused.icao24);
  freebies.setState({ freeRouteUsed: true });
}
