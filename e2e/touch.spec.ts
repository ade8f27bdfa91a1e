import { basketLines, button, quantityOf } from './testing/basket';
import { expect, test } from './testing/kitchen';
import { swipe } from './testing/ordering';

test('each tap on a plus counts once, and a drag from it not at all', async ({ page, kitchen }) => {
  await kitchen.fillBasket(await kitchen.stock(['Skinny fries', 2000, 4]));
  await page.goto('/basket');
  const plus = button(page, /^Increase.*Skinny fries/);
  const quantity = quantityOf(page, 'Skinny fries');
  for (let tap = 0; tap < 3; tap++) await plus.tap();
  await expect(quantity).toHaveValue('7');

  await swipe(page, plus, -30);
  await plus.tap();
  await expect(quantity).toHaveValue('8');
  await expect(basketLines(page)).toHaveCount(1);
});

test('a tap elsewhere ends typing in a quantity, so a typed 0 takes the line out', async ({
  page,
  kitchen,
}) => {
  await kitchen.fillBasket(await kitchen.stock(['Skinny fries', 2000, 4], ['Frying oil', 3000, 2]));
  await page.goto('/basket');
  await quantityOf(page, 'Frying oil').tap();
  await page.keyboard.type('0');
  await button(page, /^Increase.*Skinny fries/).tap();
  await expect(basketLines(page)).toContainText(['Skinny fries']);
  await expect(basketLines(page)).toHaveCount(1);
  await expect(quantityOf(page, 'Skinny fries')).toHaveValue('5');
});
