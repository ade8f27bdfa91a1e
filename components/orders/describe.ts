import { t } from '@/constants/translations';
import { formatLondon, londonDay, londonTimeOfDay, shiftDay } from '@/domain/londonTime';
import { formatPence } from '@/domain/money';
import type { PostalAddress } from '@/domain/wire/account';
import type { Branch, Fulfilment } from '@/domain/wire/branches';
import type { CardFace } from '@/domain/wire/payments';

export const isTomorrow = (instant: string, now: number) =>
  londonDay(instant) === shiftDay(londonDay(now), 1);

/** "Tomorrow, Thursday 7 Jan" */
export function describeDay(instant: string, now: number): string {
  const day = formatLondon(instant, 'EEEE d MMM');
  return isTomorrow(instant, now) ? t('checkout.slot.tomorrowIs', { day }) : day;
}

export const describeHours = (start: string, end: string) =>
  `${londonTimeOfDay(start)}–${londonTimeOfDay(end)}`;

/** Keeps words together on one line. */
export const unbroken = (words: string) => words.replaceAll(' ', '\u00A0');

export const describeAddress = ({ line1, postcode }: PostalAddress) => `${line1}, ${unbroken(postcode)}`;

export const describeBranch = ({ address, postcode }: Branch) => `${address}, ${unbroken(postcode)}`;

/** "4 × 2.5 kg · 4 at £14.49" */
export function describeQuantity(packSize: string | undefined, qty: number, unitPricePence: number) {
  const quantity = t('orders.quantityAt', { qty, price: formatPence(unitPricePence) });
  return packSize ? `${packSize}\u00A0· ${unbroken(quantity)}` : quantity;
}

export const describeCard = ({ brand, last4 }: CardFace) => t('checkout.card.name', { brand, last4 });

export const FULFILMENT_ICONS = { collect: 'storefront', deliver: 'car' } as const;

export function describeDestination(fulfilment: Fulfilment, branch?: Branch, address?: PostalAddress | null) {
  const icon = FULFILMENT_ICONS[fulfilment];
  if (fulfilment === 'deliver' && address) {
    return { icon, title: t('orders.deliverTo', { label: address.label }), detail: describeAddress(address) };
  }
  if (fulfilment === 'collect' && branch) {
    return { icon, title: t('orders.collectFrom', { branch: branch.name }), detail: describeBranch(branch) };
  }
  return { icon, title: t(`orders.fulfilment.${fulfilment}`) };
}
