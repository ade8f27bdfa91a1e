import { eq } from 'drizzle-orm';
import { customerChangeSchema, customerSchema } from '@/domain/wire/account';
import type { Feature } from '../../context';
import { addresses, customers } from '../../db/schema/customers';
import { addressRoutes } from './addresses';
import { changeCustomer, lockCustomer, readCustomer } from './customers';

export const accountFeature = (allFeatures: () => Feature[]): Feature => ({
  customerRoutes(api, context) {
    const { db } = context;
    const response = { 200: customerSchema };

    api.get('/me', { schema: { summary: 'Read the account', response } }, (request) =>
      readCustomer(db, request.customerId),
    );

    api.patch(
      '/me',
      {
        schema: {
          summary: 'Register, or change the profile and settings',
          body: customerChangeSchema,
          response,
        },
      },
      (request) => changeCustomer(db, request.customerId, request.body),
    );

    api.delete(
      '/me',
      { schema: { summary: "Delete the customer's data" } },
      async ({ customerId }, reply) => {
        await db.transaction(async (tx) => {
          await lockCustomer(tx, customerId);
          await tx
            .update(customers)
            .set({ deletionRequestedAt: context.now() })
            .where(eq(customers.id, customerId));
          for (const feature of allFeatures()) await feature.forgetCustomer?.(tx, customerId, context);
        });
        return reply.code(204).send();
      },
    );

    addressRoutes(api, context);
  },

  async forgetCustomer(tx, customerId) {
    await tx.delete(addresses).where(eq(addresses.customerId, customerId));
    await tx
      .update(customers)
      .set({
        authSubject: null,
        businessName: null,
        businessType: null,
        postcode: null,
        phone: null,
        defaultBranchId: null,
        notificationsEnabled: false,
      })
      .where(eq(customers.id, customerId));
  },
});
