import type { Page } from '@playwright/test';
import { DEMO_MOMENTS_S } from '../../server/demo/cast';
import type { Preferences } from '../../src/features/settings/preferences';

export interface Scene {
  /** Into the demo's cycle. */
  readonly atS: number;
  readonly settings?: Partial<Preferences>;
  /** Done before time is run on, so that trails and banners have grown. */
  readonly before?: (page: Page) => Promise<unknown>;
  /** The test id of what opens the sheet to show. */
  readonly opens?: string;
}

const { busy, militaryInbound, militaryOverhead, emergency, quiet } =
  DEMO_MOMENTS_S;

export const SCENES = {
  gate: { atS: busy, settings: { manualLocation: null } },
  location: {
    atS: busy,
    settings: { manualLocation: null },
    opens: 'gate-manual',
  },
  busy: { atS: busy + 30 },
  inbound: { atS: militaryInbound },
  far: {
    atS: militaryOverhead,
    settings: { reach: 'far', scopeCentre: 'observer' },
  },
  metric: {
    atS: militaryOverhead,
    settings: { reach: 'near', units: 'metric', orientation: 'heading' },
  },
  emergency: { atS: emergency },
  idle: { atS: quiet },
  offline: { atS: busy, before: (page) => page.context().setOffline(true) },
  article: { atS: busy, opens: 'aircraft-type' },
  settings: { atS: busy, opens: 'open-settings' },
  pro: { atS: busy, opens: 'open-pro' },
} satisfies Record<string, Scene>;

export const SCREENS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};
