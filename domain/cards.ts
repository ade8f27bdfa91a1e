import { londonDay } from './londonTime';
import type { CardFace } from './wire/payments';

type Expiry = Pick<CardFace, 'expMonth' | 'expYear'>;

const twoDigits = (value: number) => String(value % 100).padStart(2, '0');

/** A card is good to the end of its expiry month in London. */
export const cardExpired = ({ expMonth, expYear }: Expiry, now: number) =>
  `${expYear}-${twoDigits(expMonth)}` < londonDay(now).slice(0, 7);

/** "08/29", as printed on the card. */
export const formatExpiry = ({ expMonth, expYear }: Expiry) => `${twoDigits(expMonth)}/${twoDigits(expYear)}`;
