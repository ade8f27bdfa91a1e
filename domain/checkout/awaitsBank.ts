import type { Order } from '../wire/orders';

/** A charge is under way, so it is neither safe to try another nor right to call it failed. */
export const awaitsBank = ({ status, payment }: Order) =>
  status === 'placed' && (payment.state === 'confirming' || payment.state === 'action_required');
