import type { Locator } from '@playwright/test';

/** A real touch drag across the middle of an element. Left is negative. */
export async function swipe(target: Locator, byPt: number) {
  const { x, y, width, height } = await target.boundingBox();
  const session = await target.page().context().newCDPSession(target.page());
  const touch = (type, ...shares) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: shares.map((share) => ({
        x: x + width / 2 + byPt * (share - 0.5),
        y: y + height / 2,
      })),
    });
  await touch('touchStart', 0);
  for (const share of [0.2, 0.4, 0.6, 0.8, 1]) await touch('touchMove', share);
  await touch('touchEnd');
  await session.detach();
}
