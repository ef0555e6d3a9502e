import { useShallow } from 'zustand/react/shallow';
import { unseenEmergencies } from '../focus/emergency';
import type { Sighting } from '../visibility/types';
import { useSky } from './useSky';

export function useUnseenEmergencies(): readonly Sighting[] {
  return useSky(
    useShallow(({ sightings }) =>
      unseenEmergencies(sightings).map(({ sighting }) => sighting),
    ),
  );
}
