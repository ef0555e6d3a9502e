import { expect, test, vi } from 'vitest';
import { HOUR_S, INBOUND, launch } from '../sky/pro/testing/rig';

const WEEK_S = 7 * 24 * HOUR_S;

async function subscribed() {
  const app = await launch();
  await app.pass(1234);
  await app.buy('monthly');
  return app;
}

test('a trial ends at its expiry, with the app never leaving the screen', async () => {
  const app = await subscribed();
  expect(app.useEntitlement.getState().inTrial).toBe(true);
  await app.pass(WEEK_S - 1);
  expect(app.isPro()).toBe(true);
  await app.pass(1);
  expect(app.isPro()).toBe(false);
  const offers = await app.billing.getProducts();
  expect(offers.map(({ trialDays }) => trialDays)).toEqual([null, null, null]);
});

test.each([
  ['an unreachable store', (app) => app.billing.setSetback('offline')],
  ['an empty answer while offline', (app) => app.network.set(false)],
])('%s gives 72 h of grace', async (_name, act) => {
  const app = await subscribed();
  act(app);
  await app.pass(WEEK_S + 72 * HOUR_S - 1);
  expect(app.isPro()).toBe(true);
  await app.pass(1);
  expect(app.isPro()).toBe(false);
});

test('with no expiry, as on Google Play, grace runs from the last answer', async () => {
  const app = await subscribed();
  app.billing.setSetback('offline');
  app.useEntitlement.setState({ expiresAt: null });
  await app.pass(71 * HOUR_S);
  expect(app.isPro()).toBe(true);
  await app.pass(HOUR_S);
  expect(app.isPro()).toBe(false);
});

test('lifetime outlasts any outage, and ends with a refund', async () => {
  const app = await launch({ pro: true });
  app.billing.setSetback('offline');
  await app.pass(52 * WEEK_S);
  expect(app.isPro()).toBe(true);
  app.billing.setSetback(null);
  app.billing.refund();
  await app.pass(0);
  expect(app.isPro()).toBe(false);
});

test('the store is asked on every foreground', async () => {
  const app = await launch();
  app.activity.set(false);
  await app.billing.buy('yearly');
  app.activity.set(true);
  await app.pass(0);
  expect(app.useEntitlement.getState().product).toBe('yearly');
});

test('a slow answer cannot undo a purchase made meanwhile', async () => {
  const app = await launch();
  vi.spyOn(app.billing, 'currentEntitlement').mockImplementation(
    () => new Promise((answer) => setTimeout(answer, 5000, null)),
  );
  void app.checkEntitlement();
  await app.buy('lifetime');
  await app.pass(10);
  expect(app.isPro()).toBe(true);
});

test.each(['cancelled', 'pending', 'offline', 'failed'])(
  'a purchase that ends as %s changes nothing',
  async (setback) => {
    const app = await launch();
    await app.pass(0);
    const before = app.useEntitlement.getState();
    app.billing.setSetback(setback);
    expect(await app.buy('lifetime')).toBe(setback);
    expect(app.useEntitlement.getState()).toBe(before);
  },
);

test.each([null, 'offline'])(
  'Reset restores the records and keeps a payer’s Pro (store: %s)',
  async (setback) => {
    const app = await launch({ settings: { units: 'metric' } });
    app.setFlights([INBOUND]);
    await app.run(5);
    await app.buy('yearly');
    app.billing.setSetback(setback);
    app.useEntitlement.subscribe(({ pro }) => expect(pro).toBe(true));
    await app.resetRecords();
    expect(app.usePreferences.getState().units).toBe('imperial');
    expect(app.useFreebies.getState().freeAlertUsed).toBe(false);
    expect(app.useAlertRecords.getState().records).toEqual([]);
    expect(app.isPro()).toBe(true);
  },
);
