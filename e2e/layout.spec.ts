import { expect, test } from './support/fixture';
import { THREE_IN_VIEW } from './support/flights';

const SCREENS = [
  [360, 640],
  [360, 760],
  [390, 844],
  [640, 360],
  [844, 390],
  [768, 1024],
  [1024, 768],
];

for (const [width, height] of SCREENS) {
  test(`Sky fits ${width} × ${height} with a banner and long names`, async ({
    page,
    app,
  }) => {
    await page.setViewportSize({ width, height });
    app.standIn.setFlights(THREE_IN_VIEW);
    app.standIn.amend('400001', {
      callsign: 'ATN3412',
      typeCode: 'MD83',
      vertRateFpm: -2400,
      squawk: '7700',
    });
    await app.open();
    await expect(page.getByTestId('banner-emergency')).toBeVisible();
    for (const id of ['focus-card', 'scope', 'readout']) {
      await expect(page.getByTestId(id)).toBeInViewport({ ratio: 0.99 });
    }
    const dial = await page.getByTestId('scope-dial').boundingBox();
    const card = await page.getByTestId('focus-card').boundingBox();
    expect(dial.width).toBeGreaterThanOrEqual(260);
    expect(dial.x >= card.x + card.width).toBe(width > height);
  });
}

for (const [width, height] of [
  [360, 800],
  [768, 1024],
]) {
  test(`no figure wraps at ${width} × ${height}`, async ({ page, app }) => {
    await page.setViewportSize({ width, height });
    app.standIn.setFlights([
      { distanceM: 9000, altBaroFt: 38_000, vertRateFpm: -2400 },
    ]);
    await app.open();
    const heightOf = async (text) =>
      (await page.getByTestId('readout').getByText(text).boundingBox()).height;
    await expect
      .poll(
        async () => (await heightOf('↓2,400')) - (await heightOf(/^3\d,\d{3}/)),
      )
      .toBe(0);
  });
}

test('the smallest screen has room for a chip without scrolling', async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  app.standIn.setFlights([
    { distanceM: 500, altBaroFt: 37_000 },
    ...THREE_IN_VIEW,
  ]);
  await app.open();
  await expect(page.getByTestId('chip-closer')).toBeInViewport({ ratio: 1 });
  const spare = await page
    .getByTestId('sky')
    .evaluate((sky) => sky.scrollHeight - sky.clientHeight);
  expect(spare).toBe(0);
});

test('the layout follows a rotation', async ({ page, app }) => {
  app.standIn.setFlights(THREE_IN_VIEW);
  await app.open();
  await expect(page.getByTestId('readout')).toBeVisible();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByTestId('scope')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByTestId('readout')).toBeInViewport({ ratio: 0.99 });
});

test('two urgent chips are both in sight', async ({ page, app }) => {
  const low = { distanceM: 30_000, altBaroFt: 1500, squawk: '7600' };
  app.standIn.setFlights([low, { ...low, bearingDeg: 180 }]);
  await app.open();
  for (const place of [0, 1]) {
    await expect(page.getByTestId('chip-emergency').nth(place)).toBeInViewport({
      ratio: 1,
    });
  }
});
