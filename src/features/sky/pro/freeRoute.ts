import { create } from 'zustand';
import { useEntitlement } from '../../pro/useEntitlement';
import { freebiesFor } from '../../pro/useFreebies';
import { readRoute } from '../../routes/useRoute';
import type { SkyState } from '../types';
import { isUnderSheet } from './raiseAlerts';

interface FreeRoute {
  readonly isSpent: boolean;
  /** The aircraft that has it, for as long as that stays in view. */
  readonly holder: string | null;
}

export const useFreeRoute = create<FreeRoute>(() => ({
  isSpent: false,
  holder: null,
}));

/** Spends the free route once a real one is on screen. */
export function trackFreeRoute(sky: SkyState): void {
  const { focused, inView, traffic } = sky;
  const freebies = freebiesFor(traffic.isDemo);
  const isSpent = freebies.getState().freeRouteUsed;
  const isOnOffer = !isSpent && !useEntitlement.getState().pro;
  const isShown = focused !== null && !isUnderSheet(sky);
  if (isOnOffer && isShown && readRoute(focused).kind === 'found') {
    useFreeRoute.setState({ isSpent: true, holder: focused.icao24 });
    freebies.setState({ freeRouteUsed: true });
    return;
  }
  const { holder } = useFreeRoute.getState();
  const isInView = inView.some(({ icao24 }) => icao24 === holder);
  useFreeRoute.setState({ isSpent, holder: isInView ? holder : null });
}
