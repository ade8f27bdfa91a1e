import { describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '@/domain/londonTime';
import { everythingStored } from '../../testing/fixtures';
import { operateOrder } from './operate';
import { openShop } from './testing/shop';

const shop = await openShop();
const move = (order, status) => operateOrder(shop.context, order.id, status);

describe('the list', () => {
  it('pages newest first without a gap or a repeat, when orders share an instant too', async () => {
    const buyer = await shop.newBuyer();
    const numbers = [];
    for (let count = 0; count < 5; count++)
      numbers.unshift((await buyer.cancel(await buyer.place())).body.number);
    const { body: first } = await buyer.get('/orders?limit=3');
    const { body: second } = await buyer.get(`/orders?limit=2&detail=full&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ number }) => number)).toEqual(numbers);
    expect([first.items[0].lines, second.items[0].lines.length, second.nextCursor]).toEqual([
      undefined,
      1,
      undefined,
    ]);
    expect((await buyer.get('/orders?cursor=nonsense')).status).toBe(400);
  });

  it('finds an order by number, SKU or words of a product, and takes wildcards as text', async () => {
    const buyer = await shop.newBuyer({
      lines: [
        { qty: 1, name: 'Crème fraîche 30%', sku: 'DA-0017' },
        { qty: 1, name: 'Chips' },
      ],
    });
    const order = await buyer.buy();
    const finds = async (q) => (await buyer.get(`/orders?q=${encodeURIComponent(q)}`)).body.items.length;
    for (const q of [order.number, `#${order.number}`, 'da-0017', 'FRAICHE creme', 'crème', '30%'])
      expect(await finds(q), q).toBe(1);
    for (const q of ['butter', 'ch_ps', 'c%s', '\\', "'"]) expect(await finds(q), q).toBe(0);
  });
});

describe("the operator's moves", () => {
  it('follow the table, and each is recorded once', async () => {
    const buyer = await shop.newBuyer();
    const order = await buyer.buy();
    await expect(move(order, 'out_for_delivery')).rejects.toThrow('cannot go from paid to out for delivery');
    for (const status of ['picking', 'picking', 'ready', 'completed']) await move(order, status);
    await expect(move(order, 'cancelled')).rejects.toThrow('cannot go from completed');
    const { events } = await buyer.stored(order);
    expect(events.map(({ status }) => status)).toEqual(['placed', 'paid', 'picking', 'ready', 'completed']);
  });

  it.each(['paid', 'payment_failed', 'picking'])('cannot take an unpaid order to %s', async (status) => {
    await expect(move(await (await shop.newBuyer()).place(), status)).rejects.toMatchObject({
      code: 'bad_move',
    });
  });

  it('refund a cancelled order and free its place, and leave the card that it saved', async () => {
    const buyer = await shop.newBuyer();
    const { body: order } = await buyer.charge(
      await buyer.place(),
      await buyer.newCard('visa', { save: true }),
    );
    await move(order, 'cancelled');
    expect((await buyer.stored(order)).payment.state).toBe('refunded');
    await shop.later(MINUTE_MS);
    expect(shop.chargesOf(order)).toEqual(['refunded']);
    expect(await shop.booked(buyer.slot)).toBe(0);
    expect(shop.cardsAtProcessor(buyer)).toHaveLength(1);
  });
});

describe('status e-mails', () => {
  async function mailsTo(buyer) {
    await shop.runJobs('send-status-mail');
    return shop.mails.filter(({ to }) => to === buyer.authSubject);
  }

  it('go once, from the job and not from the request', async () => {
    const buyer = await shop.newBuyer();
    const order = await buyer.buy();
    expect(shop.mails).toEqual([]);
    await mailsTo(buyer);
    shop.clock.advance(10 * MINUTE_MS);
    const mails = await mailsTo(buyer);
    expect(mails).toMatchObject([{ subject: `Order ${order.number} is confirmed` }]);
    expect(mails[0].text).toContain('Thursday 7 January, 06:00–08:00\nTotal paid: £20.00');
  });

  it('say nothing of a decline that has since been put right', async () => {
    const buyer = await shop.newBuyer();
    const order = await buyer.buy('declined');
    await buyer.retry(order, await buyer.savedCard());
    expect(await mailsTo(buyer)).toMatchObject([{ subject: `Order ${order.number} is confirmed` }]);
  });

  it('stop when the customer turns them off', async () => {
    const buyer = await shop.newBuyer();
    const order = await buyer.buy();
    await buyer.patch('/me', { notificationsEnabled: false });
    await move(order, 'picking');
    expect(await mailsTo(buyer)).toEqual([]);
  });

  it('are tried again after the mail server fails', async () => {
    const buyer = await shop.newBuyer();
    await buyer.buy('declined');
    vi.spyOn(shop.context.mailer, 'send').mockRejectedValueOnce(new Error('no mail server'));
    expect(await mailsTo(buyer)).toEqual([]);
    shop.clock.advance(2 * MINUTE_MS);
    expect((await mailsTo(buyer))[0].text).toContain('Pay £20.00 with another card by 12:30');
  });
});

it('forgets a deleted customer, except where a paid order is going, until that closes', async () => {
  const buyer = await shop.newBuyer({
    fulfilment: 'deliver',
    lines: [{ qty: 20 }],
    businessName: 'Quokka Diner',
  });
  await buyer.put(`/addresses/${buyer.address.id}`, { ...buyer.address, line1: '9 Quokka Lane' });
  const open = await buyer.buy('mastercard');
  await buyer.fill();
  const unpaid = await buyer.buy('secure');
  const ownRows = async () =>
    (await everythingStored(shop.db)).split('\n').filter((row) => row.includes(buyer.id));

  expect((await buyer.delete('/me')).status).toBe(204);
  await shop.later(0);
  expect(shop.chargesOf(unpaid)).toEqual(['voided']);
  expect(shop.cardsAtProcessor(buyer)).toEqual([]);
  expect(await shop.booked(buyer.slot)).toBe(1);
  expect((await ownRows()).filter((row) => /Quokka|Mastercard|card_/.test(row))).toEqual([
    expect.stringMatching(new RegExp(`${open.id}.*9 Quokka Lane.*Quokka Diner`)),
  ]);

  await move(open, 'cancelled');
  expect(shop.chargesOf(open)).toEqual(['refunded']);
  expect(await everythingStored(shop.db)).not.toContain('Quokka');
});
