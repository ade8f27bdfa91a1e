import { eq } from 'drizzle-orm';
import { basketChangeSchema, basketSchema, changedBasketSchema } from '@/domain/wire/basket';
import type { Feature } from '../../context';
import { baskets } from '../../db/schema/baskets';
import { changeBasket, readBasket } from './activeBasket';

export const basketFeature: Feature = {
  customerRoutes(api, { db, now }) {
    api.get(
      '/basket',
      { schema: { summary: 'The active basket', response: { 200: basketSchema } } },
      (request) => readBasket(db, request.customerId),
    );

    api.put(
      '/basket',
      {
        schema: {
          summary: "Merge a device's edits into the active basket",
          description: 'Lines that are not named stay as they are. Repeating a request changes nothing.',
          body: basketChangeSchema,
          response: { 200: changedBasketSchema },
        },
      },
      (request) => changeBasket(db, request.customerId, request.body, now()),
    );
  },

  forgetCustomer: (tx, customerId) => tx.delete(baskets).where(eq(baskets.customerId, customerId)),
};
