import type { Browser } from '@playwright/test';
import { buildApp } from '../../server/app';
import { demoSources } from '../../server/demo/sources';
import { WEB_FOLDER } from '../webBuild';
import type { Scene } from './scenes';

const PLACE = { lat: 51.48, lon: -0.42, altM: 25 };
const CYCLE_START_MS = Date.parse('2027-06-01T21:00:00Z');
const RUN_UP_S = 45;
const SETTLE_MS = 1200;

/** A PNG of one scene, after enough of the demo has played to leave trails. */
export async function shoot(
  browser: Browser,
  scene: Scene,
  viewport: { readonly width: number; readonly height: number },
  colorScheme: 'light' | 'dark',
): Promise<Buffer> {
  let offsetMs = CYCLE_START_MS - Date.now();
  const sources = demoSources(() => Date.now() + offsetMs);
  offsetMs += (scene.atS - RUN_UP_S) * 1000;
  const app = buildApp({ sources, webFolder: WEB_FOLDER, rateLimitPerMin: 0 });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
  });
  const state = { manualLocation: PLACE, ...scene.settings };
  await page.clock.install();
  await page.addInitScript(
    (record) => localStorage.setItem('settings', record),
    JSON.stringify({ version: 1, state }),
  );
  await page.context().addCookies([
    {
      name: 'sandbox-receipt',
      value: scene.opens === 'open-pro' ? '' : 'lifetime',
      url,
    },
  ]);
  await page.goto(url, { waitUntil: 'networkidle' });
  await page.waitForTimeout(SETTLE_MS);
  await scene.before?.(page);
  for (let second = 0; second < RUN_UP_S; second++) {
    offsetMs += 1000;
    await page.clock.fastForward(1000);
    await page.waitForTimeout(20);
  }
  if (scene.opens) await page.getByTestId(scene.opens).click();
  await page.waitForTimeout(SETTLE_MS);
  const png = await page.screenshot();
  await page.close();
  await app.close();
  return png;
}
