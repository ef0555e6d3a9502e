import { expect, test } from 'vitest';
import { AIRLINER, launch } from './testing/rig';

async function previewing(options, routes = { BAW117: ['EGLL', 'KJFK'] }) {
  const app = await launch(options);
  app.world.routes = routes;
  return {
    ...app,
    isSpent: () => app.useFreebies.getState().freeRouteUsed,
    async show(flight) {
      app.setFlights([flight]);
      await app.run(1);
      await app.requestRoute(app.sky.getState().focused);
      await app.run(1);
    },
  };
}

test('the free route stays with its aircraft while it is in view', async () => {
  const app = await previewing();
  await app.show(AIRLINER);
  expect(app.isSpent()).toBe(true);
  app.setFlights([AIRLINER, { distanceM: 100 }]);
  await app.run(30);
  expect(app.useFreeRoute.getState().holder).toBe(AIRLINER.icao24);
  app.setFlights([]);
  await app.run(90);
  expect(app.useFreeRoute.getState().holder).toBeNull();
});

test('case 1: a route from elsewhere does not use up the preview', async () => {
  const spot = { lat: 39.1, lon: -104.7, altM: 0 };
  const app = await previewing({ spot }, { SWA100: ['KMSY', 'KFLL'] });
  await app.show({ callsign: 'SWA100', altBaroFt: 15_000 });
  expect(app.isSpent()).toBe(false);
});

test.each([
  ['with no route', (app) => Object.assign(app.world, { routes: {} })],
  ['on demo traffic', (app) => Object.assign(app.world, { isDemo: true })],
  ['under a sheet', (app) => app.send({ kind: 'sheet', isOpen: true })],
  ['with Pro', (app) => app.buy('monthly')],
])('it is not spent %s', async (_name, act) => {
  const app = await previewing();
  await act(app);
  await app.show(AIRLINER);
  expect(app.isSpent()).toBe(false);
});
