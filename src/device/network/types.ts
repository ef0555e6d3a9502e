import type { Watch } from '../types';

export interface Network {
  /** True while the device has a network, which may still not reach us. */
  readonly watch: Watch<boolean>;
}
