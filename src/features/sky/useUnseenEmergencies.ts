import { useShallow } from 'zustand/react/shallow';
import type { Sighting } from '../visibility/types';
import { unseenOf } from './outlook';
import { useSky } from './useSky';

export function useUnseenEmergencies(): readonly Sighting[] {
  return useSky(useShallow(unseenOf));
}
