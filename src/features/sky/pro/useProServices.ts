import { useEffect } from 'react';
import type { StoreApi } from 'zustand';
import { keepAwakeOnPower } from '../../always-on/keepAwake';
import { watchEntitlement } from '../../pro/ownership';
import type { SkyState } from '../types';
import { followSky } from './followSky';

/** Mount it once, after the stored records are open. */
export function useProServices(sky: StoreApi<SkyState>): void {
  useEffect(watchEntitlement, []);
  useEffect(keepAwakeOnPower, []);
  useEffect(() => followSky(sky), [sky]);
}
