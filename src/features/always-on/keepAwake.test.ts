import { expect, test } from 'vitest';
import { launch } from '../sky/pro/testing/rig';

async function shelved(options) {
  const app = await launch({
    pro: true,
    settings: { alwaysOn: true },
    ...options,
  });
  const heldAfter = (forS) => app.pass(forS).then(() => app.wakeLock.isHeld);
  expect(await heldAfter(1)).toBe(false);
  app.power.set(true);
  return { ...app, heldAfter };
}

test('check 11: awake on power, and for one minute after', async () => {
  const app = await shelved();
  expect(await app.heldAfter(600)).toBe(true);
  expect(app.isKeptAwake()).toBe(true);
  app.power.set(false);
  expect(await app.heldAfter(59)).toBe(true);
  expect(await app.heldAfter(1)).toBe(false);
  expect(app.isKeptAwake()).toBe(false);
});

test('plugging back in cancels the minute', async () => {
  const app = await shelved();
  app.power.set(false);
  await app.pass(45);
  app.power.set(true);
  expect(await app.heldAfter(600)).toBe(true);
});

test.each([{ pro: false }, { settings: {} }])(
  'off with %j',
  async (options) => {
    expect(await (await shelved(options)).heldAfter(1)).toBe(false);
  },
);

test('the lock is taken anew after the background, and ends with Pro', async () => {
  const app = await shelved();
  app.activity.set(false);
  expect(await app.heldAfter(0)).toBe(false);
  app.activity.set(true);
  expect(await app.heldAfter(0)).toBe(true);
  app.billing.refund();
  expect(await app.heldAfter(0)).toBe(false);
});
