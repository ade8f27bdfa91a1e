import { t } from '@/constants/translations';
import { cardExpired, formatExpiry } from '@/domain/cards';
import type { CardFace } from '@/domain/wire/payments';

export const describeExpiry = (card: CardFace, now: number) =>
  t(cardExpired(card, now) ? 'checkout.card.expired' : 'checkout.card.expires', {
    expiry: formatExpiry(card),
  });
