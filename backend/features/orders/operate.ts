import type { OrderStatus } from '@/domain/wire/orders';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { conflict } from '../../errors';
import { settleSoon } from '../payments/settle';
import { cancelOrder } from './cancel';
import { lockOrder, moveOrder } from './move';

const SET_BY_PAYMENTS: OrderStatus[] = ['placed', 'paid', 'payment_failed'];

/**
 * An operator's move. Cancelling frees the slot and refunds any payment. Asking for the status that the order
 * already has changes nothing. `onMoved` runs in the move's transaction.
 */
export async function operateOrder(
  context: Context,
  orderId: string,
  status: OrderStatus,
  onMoved?: (tx: Database) => Promise<unknown>,
): Promise<void> {
  if (SET_BY_PAYMENTS.includes(status)) throw conflict('bad_move', `Only a card payment can set ${status}`);
  await context.db.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (order.status === status) return;
    if (status === 'cancelled') await cancelOrder(tx, order, context.now());
    else await moveOrder(tx, order, status, context.now());
    await onMoved?.(tx);
  });
  if (status === 'cancelled') await settleSoon(context, orderId);
}
