import type { Promotion } from '@/domain/wire/catalogue';
import type { promotions } from '../../db/schema/catalogue';

export const toPromotion = (row: typeof promotions.$inferSelect): Promotion => ({
  ...row,
  startsAt: row.startsAt.toISOString(),
  endsAt: row.endsAt.toISOString(),
});
