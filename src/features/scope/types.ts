import type { StoreApi } from 'zustand/vanilla';
import type { Units } from '../../shared/units';
import type { Preferences } from '../settings/preferences';
import type { Sighting, Viewpoint } from '../visibility/types';
import type { Dial } from './dial';

/** Points from the dial's centre with north up: x to the east, y to the south. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export type Standing =
  'emergency' | 'military' | 'special' | 'operator' | 'ordinary';

export interface ScopeSky {
  readonly viewpoint: Viewpoint;
  readonly inView: readonly Sighting[];
  readonly focused: Sighting | null;
  /** Out of view but worth showing: emergencies and notable inbounds. */
  readonly marks: readonly Sighting[];
  /** When the focus will pass nearest, to the second; null if it has or is unknown. */
  readonly closestAtMs: number | null;
  readonly isGrey: boolean;
}

/** Null until there is a viewpoint. */
export type SkyFeed = Pick<StoreApi<ScopeSky | null>, 'getState' | 'subscribe'>;

export interface ScopeView {
  readonly dial: Dial;
  readonly centre: Preferences['scopeCentre'];
  readonly units: Units;
  /** How much more the centre is stretched than the preset stretches it. */
  readonly zoom: number;
  readonly isMotionReduced: boolean;
}

export type ScopeInput = ScopeSky & ScopeView;
