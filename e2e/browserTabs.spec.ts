import { basketLines, button, quantityOf } from './testing/basket';
import { expect, test } from './testing/kitchen';
import { basketOnServer } from './testing/ordering';

async function twoTabsOffline({ page, context, kitchen }) {
  const [fries, oil] = await kitchen.stock(['Skinny fries', 2000, 4], ['Frying oil', 3000, 2]);
  await kitchen.fillBasket([fries, oil]);
  const tabs = [page, await context.newPage()];
  for (const tab of tabs) {
    await tab.goto('/basket');
    await expect(basketLines(tab)).toContainText(['Skinny fries', 'Frying oil']);
  }
  await context.setOffline(true);
  await button(tabs[0], 'Increase Skinny fries').click();
  await expect(quantityOf(tabs[1], 'Skinny fries')).toHaveValue('5');
  await button(tabs[1], 'Increase Frying oil').click();
  await expect(quantityOf(tabs[0], 'Frying oil')).toHaveValue('3');
  return { tabs, wanted: { [fries.id]: 5, [oil.id]: 3 } };
}

test('edits made offline in two tabs survive closing both', async ({ page, context, kitchen, customer }) => {
  const { tabs, wanted } = await twoTabsOffline({ page, context, kitchen });
  for (const tab of tabs) await tab.close();

  await context.setOffline(false);
  await (await context.newPage()).goto('/basket');
  await expect.poll(() => basketOnServer(customer)).toEqual(wanted);
});

test('the tab left open sends what a closed one could not', async ({ page, context, kitchen, customer }) => {
  const { tabs, wanted } = await twoTabsOffline({ page, context, kitchen });
  await Promise.all([tabs[1].waitForEvent('close'), tabs[1].close({ runBeforeUnload: true })]);

  await context.setOffline(false);
  await expect.poll(() => basketOnServer(customer)).toEqual(wanted);
});

test('the basket works without what a browser keeps for HTTPS', async ({ page, kitchen, customer }) => {
  const [fries] = await kitchen.stock(['Skinny fries', 2000, 4]);
  await kitchen.fillBasket([fries]);
  await page.addInitScript(() => delete Crypto.prototype.randomUUID);
  await page.goto('/basket');
  await button(page, 'Increase Skinny fries').click();
  await expect.poll(() => basketOnServer(customer)).toEqual({ [fries.id]: 5 });
});
