import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { TEST_CARDS } from '@/backend/stand-ins/processor/testCards';
import { answerChallenge, enterCard } from '@/backend/stand-ins/processor/testing/shopper';
import { isUnpaid } from '@/domain/orderStatus';
import { priceLines } from '@/domain/pricing';
import type { Slot } from '@/domain/wire/branches';
import type { List } from '@/domain/wire/common';
import type { Order } from '@/domain/wire/orders';
import type { CardSetup, SavedCard } from '@/domain/wire/payments';
import type { Stock } from './stock';
import type { Client } from './unreliableClient';

const CARDS = ['visa', 'visa', 'mastercard', 'declined', 'secure'] as const;

/** Takes one order to its end, sometimes carelessly, and returns it as the customer last saw it. */
export async function shopOnce(
  call: Client,
  { branchId, products }: Stock,
  random: () => number,
): Promise<Order> {
  async function must<Body>(method: string, path: string, payload?: object): Promise<Body> {
    const reply = await call<Body>(method, path, payload);
    if (!reply.ok) throw new Error(`${method} ${path} was refused: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  async function place(): Promise<Order> {
    const basket = products.map(({ id, unitPricePence, vatRate }, index) => {
      const qty = index === 0 || random() < 0.5 ? 1 + Math.floor(random() * 9) : 0;
      return { productId: id, qty, unitPricePence, listPricePence: unitPricePence, vatRate };
    });
    const updatedAt = new Date().toISOString();
    const edits = basket.map(({ productId, qty }, index) => ({ productId, qty, seq: index + 1, updatedAt }));
    await must('PUT', '/basket', { deviceId: randomUUID(), edits });

    const lines = basket.filter(({ qty }) => qty > 0);
    const { totalPence } = priceLines(lines, 'collect');
    for (;;) {
      const { items } = await must<List<Slot>>('GET', `/slots?branchId=${branchId}&fulfilment=collect`);
      const slotId = items[Math.floor(random() * 3)]?.id;
      const request = { idempotencyKey: randomUUID(), fulfilment: 'collect', slotId, lines, totalPence };
      const reply = await call<Order>('POST', '/orders', request);
      if (reply.ok) return reply.body;
      // A double tap's twin can take a place that was freed after this one was refused.
      if (reply.body.code === 'unpaid_order') {
        return must('GET', `/orders/${(reply.body.details as { orderId: string }).orderId}`);
      }
      if (reply.body.code !== 'slot_unavailable') throw new Error(`Placing was refused: ${reply.body.code}`);
    }
  }

  async function chooseCard() {
    const [saved] = (await must<List<SavedCard>>('GET', '/payments/cards')).items;
    if (saved && random() < 0.7) return { cardId: saved.id };
    if (saved && random() < 0.3) await call('DELETE', `/payments/cards/${saved.id}`);
    const setup = await must<CardSetup>('POST', '/payments/setup', {});
    await enterCard(setup.url, TEST_CARDS[CARDS[Math.floor(random() * CARDS.length)] ?? 'visa'].number);
    return { newCard: setup.id, save: random() < 0.7 };
  }

  async function pay({ id, status }: Order) {
    const card = await chooseCard();
    const path = status === 'placed' ? '/payments/charge' : `/orders/${id}/retry`;
    const fromOneDevice = () => call('POST', path, { ...card, orderId: id, idempotencyKey: randomUUID() });
    const cancelMidway = () => sleep(5).then(() => call('POST', `/orders/${id}/cancel`));
    await Promise.all([fromOneDevice(), random() < 0.1 && fromOneDevice(), random() < 0.1 && cancelMidway()]);
  }

  let order = await place();
  let walkedAway = false;
  while (isUnpaid(order.status)) {
    const { state, actionUrl } = order.payment;
    const whim = random();
    walkedAway ||= whim < (state === 'none' ? 0.01 : 0.05);
    if (walkedAway) await sleep(300);
    else if (state !== 'none' && whim > 0.9) await call('POST', `/orders/${order.id}/cancel`);
    else if (actionUrl) await answerChallenge(actionUrl, whim < 0.2 ? 'refuse' : 'approve');
    else if (state === 'confirming') await sleep(300);
    else await pay(order);
    // The list settles nothing, so an order that its customer has left depends on the jobs alone.
    order = walkedAway
      ? ((await must<List<Order>>('GET', '/orders?detail=full&limit=1')).items[0] ?? order)
      : await must('GET', `/orders/${order.id}`);
  }
  return order;
}
