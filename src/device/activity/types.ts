import type { Watch } from '../types';

export interface Activity {
  /** True while the app is on screen. */
  readonly watch: Watch<boolean>;
}
