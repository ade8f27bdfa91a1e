import { randomUUID } from 'node:crypto';
import { basketChange } from '@/backend/features/basket/testing/basketChange';
import { enterCard } from '@/backend/stand-ins/processor/testing/shopper';
import { priceLines } from '@/domain/pricing';
import type { Branch, Slot } from '@/domain/wire/branches';
import type { ProductRow } from '@/domain/wire/catalogue';
import type { List } from '@/domain/wire/common';
import type { Order } from '@/domain/wire/orders';
import type { CardSetup, CardSetupResult } from '@/domain/wire/payments';
import type { apiCaller } from '@/e2e/testing/session';

const PROFILE = {
  businessName: 'Test Kitchen',
  businessType: 'cafe',
  postcode: 'E1 4AB',
  phone: '020 7946 0123',
};

/** Registers a signed-in customer, and orders two of a product for collection. `pay` uses a new card. */
export async function placeFirstOrder(customer: ReturnType<typeof apiCaller>, product: ProductRow) {
  await customer.patch('/me', PROFILE);
  const line = { productId: product.id, qty: 2, unitPricePence: product.unitPricePence };
  await customer.put('/basket', basketChange([line], Date.now()));
  const [branch] = (await customer.get<List<Branch>>('/branches')).items;
  const slots = await customer.get<List<Slot>>(`/slots?branchId=${branch?.id}&fulfilment=collect`);
  const { totalPence } = priceLines(
    [{ ...line, listPricePence: line.unitPricePence, vatRate: product.vatRate }],
    'collect',
  );
  const order = await customer.post<Order>('/orders', {
    idempotencyKey: randomUUID(),
    fulfilment: 'collect',
    slotId: slots.items.at(-1)?.id,
    lines: [line],
    totalPence,
  });

  async function pay() {
    const setup = await customer.post<CardSetup>('/payments/setup', {});
    await enterCard(setup.url);
    const { card } = await customer.get<CardSetupResult>(`/payments/setup/${setup.id}`);
    return customer.post<Order>('/payments/charge', {
      orderId: order.id,
      idempotencyKey: randomUUID(),
      newCard: card?.token,
    });
  }
  return { order, pay };
}
