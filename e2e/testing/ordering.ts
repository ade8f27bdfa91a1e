import type { Locator, Page } from '@playwright/test';

/** Drags a finger sideways across `target`, starting near its right or left edge. Negative is leftwards. */
export async function swipe(page: Page, target: Locator, distance: number) {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error('There is nothing to swipe');
  const x = distance < 0 ? box.x + box.width - 8 : box.x + 8;
  const y = box.y + box.height / 2;
  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= 10; step++) {
    const touchPoints = [{ x: x + (distance * step) / 10, y }];
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  // Lifted after a pause: Chromium takes a finger lifted in motion as a fling, which the next tap only stops.
  await new Promise((resolve) => setTimeout(resolve, 120));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await touch.detach();
}

/** The quantity of each product in the customer's basket, by id. */
export async function basketOnServer(customer) {
  const { lines } = await customer.get('/basket');
  return Object.fromEntries(lines.filter(({ qty }) => qty > 0).map(({ productId, qty }) => [productId, qty]));
}
