import { eq } from 'drizzle-orm';
import { branches } from '@/backend/db/schema/branches';
import { savedCards } from '@/backend/db/schema/payments';
import { basketChange } from '@/backend/features/basket/testing/basketChange';
import { addAddress, addProducts } from '@/backend/testing/fixtures';
import { addPastOrder } from '@/backend/features/peers/testing/pastOrders';
import { DAY_MS, londonDay, londonSpan } from '@/domain/londonTime';
import { test as base } from '../fixtures';

export { expect } from '../fixtures';

export const test = base.extend({
  /** Sets the scene for the signed-in customer, and reads what came of it. */
  async kitchen({ server, db, customer }, use) {
    const [branch] = await db.select().from(branches).where(eq(branches.name, 'Enfield'));
    let address;

    const kitchen = {
      /** Products of this test's own, each given as [name, price in pence, quantity, other fields]. */
      async stock(...lines) {
        const fields = lines.map(([name, unitPricePence, , more]) => ({ name, unitPricePence, ...more }));
        const products = await addProducts(db, fields);
        return products.map((product, index) => ({
          ...product,
          productId: product.id,
          qty: lines[index][2],
        }));
      },

      fillBasket: (lines) =>
        customer.put(
          '/basket',
          basketChange(
            lines.map(({ productId, qty }) => ({ productId, qty })),
            Date.now(),
          ),
        ),

      saveCard: (name = 'visa', fields = {}) =>
        db.insert(savedCards).values({
          customerId: customer.id,
          lastUsedAt: new Date(),
          ...server.standIn.saveTestCard(customer.id, name),
          ...fields,
        }),

      /** Delivered from 08:00 to 10:00. */
      async pastOrder(lines, { daysAgo = 3, status = 'completed' } = {}) {
        address ??= await addAddress(db, customer.id, { postcode: 'EN3 4AB', isDefault: true });
        const createdAt = new Date(Date.now() - daysAgo * DAY_MS);
        const slot = londonSpan(londonDay(createdAt.getTime() + DAY_MS), '08:00', '10:00');
        const { id } = await addPastOrder(
          db,
          {
            ...{ customerId: customer.id, branchId: branch.id, createdAt, status },
            ...{ fulfilment: 'deliver', addressId: address.id, address },
            ...{ slotStart: new Date(slot.start), slotEnd: new Date(slot.end) },
          },
          lines.map((line) => [line, line.qty]),
        );
        return customer.get(`/orders/${id}`);
      },

      /** A returning customer with a saved card and £200 of chips and oil in the basket. */
      async readyToReorder(card = 'visa') {
        const lines = await kitchen.stock(['Skinny fries', 2000, 4], ['Frying oil', 3000, 4]);
        await kitchen.pastOrder(lines);
        await kitchen.saveCard(card);
        await kitchen.fillBasket(lines);
        return lines;
      },

      /** Those placed through checkout, newest first. */
      newOrders: async () =>
        (await customer.get('/orders?detail=full')).items.filter(
          ({ slotStart }) => Date.parse(slotStart) > Date.now(),
        ),

      /** The amounts that the processor has taken since the test began. */
      charges: () =>
        taken()
          .filter((charge) => !takenBefore.includes(charge.key))
          .map(({ request }) => request.amountPence),
    };

    const taken = () => server.standIn.ledger().filter(({ answer }) => answer.status === 'succeeded');
    const takenBefore = taken().map(({ key }) => key);
    await use(kitchen);
  },
});
