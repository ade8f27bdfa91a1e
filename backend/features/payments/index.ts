import { eq } from 'drizzle-orm';
import type { Feature } from '../../context';
import { paymentAttempts } from '../../db/schema/payments';
import { dropCards, removeCardsJob } from './cards';
import { paymentRoutes } from './routes';
import { settlePaymentsJob } from './settle';

export const paymentsFeature: Feature = {
  customerRoutes: paymentRoutes,
  jobs: [settlePaymentsJob, removeCardsJob],

  // Voids and refunds need only an attempt's id, so those still owed go ahead.
  async forgetCustomer(tx, customerId, context) {
    await dropCards(tx, customerId, context.now());
    await tx
      .update(paymentAttempts)
      .set({ card: null, source: null, actionUrl: null, idempotencyKey: null, requestHash: null })
      .where(eq(paymentAttempts.customerId, customerId));
  },
};
