import { expect, it } from 'vitest';
import { isClosed, isPaid, isUnpaid, nextStatuses } from './orderStatus';
import { ORDER_STATUSES } from './wire/orders';

it('keeps ready for collection and out for delivery for delivery', () => {
  expect(nextStatuses('picking', 'collect')).toEqual(['ready', 'cancelled']);
  expect(nextStatuses('picking', 'deliver')).toEqual(['out_for_delivery', 'cancelled']);
});

it.each(['collect', 'deliver'])(
  'reaches the paid statuses only by paying, and never goes back (%s)',
  (fulfilment) => {
    const moves = ORDER_STATUSES.flatMap((from) => nextStatuses(from, fulfilment).map((to) => [from, to]));
    expect(moves.filter(([from, to]) => !isPaid(from) && isPaid(to))).toEqual([['placed', 'paid']]);
    expect(moves.filter(([from, to]) => isPaid(from) && isUnpaid(to))).toEqual([]);
  },
);

it('closes an order only by completing or cancelling it', () => {
  expect(ORDER_STATUSES.filter(isClosed)).toEqual(['completed', 'cancelled']);
});
