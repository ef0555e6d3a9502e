import { expect, test } from './support/fixture';

test('a double tap leaves the sheet open', async ({ page, app }) => {
  await app.open();
  await expect(page.getByTestId('sky-idle')).toBeVisible();
  const { x, y } = await page.getByTestId('open-settings').boundingBox();
  await page.mouse.dblclick(x + 22, y + 22);
  await app.advance(2);
  await expect(page.getByRole('dialog', { name: 'Settings' })).toBeVisible();
});

test('a sheet fits a wide, low window', async ({ page, app }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.open({ path: '/settings' });
  await expect(page.getByTestId('sheet-close')).toBeInViewport({ ratio: 1 });
});

test('an unknown address leads to Sky', async ({ page, app }) => {
  await app.open({ path: '/nowhere' });
  await expect(page.getByTestId('sky-idle')).toBeVisible();
  await expect(page).toHaveURL(`${app.standIn.url}/`);
});
