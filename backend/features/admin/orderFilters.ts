import { and, gte, inArray, lt } from 'drizzle-orm';
import { londonInstant, shiftDay } from '@/domain/londonTime';
import { isClosed, PAID_STATUSES } from '@/domain/orderStatus';
import { orders } from '../../db/schema/orders';

export const slotIsOn = (day: string) =>
  and(
    gte(orders.slotStart, new Date(londonInstant(day))),
    lt(orders.slotStart, new Date(londonInstant(shiftDay(day, 1)))),
  );

export const isOpenAndPaid = inArray(
  orders.status,
  PAID_STATUSES.filter((status) => !isClosed(status)),
);
