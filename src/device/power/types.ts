import type { Watch } from '../types';

export interface Power {
  /** True on external power, whether or not the battery is gaining. */
  readonly watch: Watch<boolean>;
}
