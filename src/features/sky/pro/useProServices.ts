import { useEffect } from 'react';
import { keepAwakeOnPower } from '../../always-on/keepAwake';
import { watchEntitlement } from '../../pro/ownership';
import { useSky } from '../useSky';
import { followSky } from './followSky';

/** Mount it once, after the stored records are open. */
export function useProServices(): void {
  useEffect(watchEntitlement, []);
  useEffect(keepAwakeOnPower, []);
  useEffect(() => followSky(useSky), []);
}
