import { test as base, expect, type Page } from '@playwright/test';
import { WEB_FOLDER } from '../../scripts/webBuild';
import { type StandIn, startStandIn } from '../../server/standin/start';

export const HEATHROW = { lat: 51.47, lon: -0.45, altM: 0 };

/** Night, so that no cue warns of the sun. */
const START_MS = Date.parse('2027-01-06T23:00:00Z');

interface OpenOptions {
  readonly path?: string;
  /** Stored records by key, written before the first load only. */
  readonly stored?: Record<string, object>;
  /** Laid over settings that put the observer at Heathrow. */
  readonly settings?: object;
  /** Devices to swap for their local versions: see `window.localDevices`. */
  readonly devices?: readonly string[];
}

export interface App {
  readonly standIn: StandIn;
  readonly open: (options?: OpenOptions) => Promise<void>;
  /** Moves the page's clock and the stand-in's on together. */
  readonly advance: (seconds: number) => Promise<void>;
}

/** Counts requests inside the page, so that time never outruns an answer. */
function countRequests() {
  const send = XMLHttpRequest.prototype.send;
  window.requestsUnderWay = 0;
  XMLHttpRequest.prototype.send = function (...body) {
    window.requestsUnderWay++;
    this.addEventListener('loadend', () => window.requestsUnderWay--);
    send.apply(this, body);
  };
}

/** Gives up after a while, for a request that the script leaves hanging. */
async function settle(page: Page) {
  for (let tries = 0; tries < 100; tries++) {
    if (await page.evaluate(() => window.requestsUnderWay === 0)) return;
    await page.waitForTimeout(10);
  }
}

export const test = base.extend<{ app: App }>({
  app: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await page.clock.install({ time: START_MS });
    let offsetMs = START_MS - Date.now();
    const standIn = await startStandIn({
      origin: HEATHROW,
      nowMs: () => Date.now() + offsetMs,
      webFolder: WEB_FOLDER,
    });

    await use({
      standIn,
      async open({ path = '/', stored, settings, devices = [] } = {}) {
        const records = {
          settings: { manualLocation: HEATHROW, ...settings },
          ...stored,
        };
        await page.addInitScript(countRequests);
        await page.addInitScript(
          ({ records, devices }) => {
            window.localDevices = Object.fromEntries(
              devices.map((name) => [name, null]),
            );
            if (sessionStorage.isSeeded) return;
            sessionStorage.isSeeded = true;
            for (const [key, state] of Object.entries(records)) {
              localStorage.setItem(key, JSON.stringify({ version: 1, state }));
            }
          },
          { records, devices },
        );
        await page.goto(standIn.url + path);
      },
      async advance(seconds) {
        for (let leftS = seconds; leftS > 0; leftS--) {
          await settle(page);
          const stepMs = Math.min(1, leftS) * 1000;
          offsetMs += stepMs;
          await page.clock.fastForward(stepMs);
        }
        await settle(page);
      },
    });

    await page.close();
    await standIn.close();
    expect(errors).toEqual([]);
  },
});

export { expect };
