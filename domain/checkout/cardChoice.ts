import { cardExpired } from '../cards';
import type { CardSetupResult, SavedCard } from '../wire/payments';

/** A card entered on the processor's page: its token and what is printed on it, never its number. */
export type EnteredCard = NonNullable<CardSetupResult['card']>;
export type PayingCard = SavedCard | EnteredCard;

export const NEW_CARD = 'new';

export interface CardSelection {
  /** A saved card's id, or NEW_CARD. Undefined leaves the choice to habit. */
  cardId?: string;
  entered?: EnteredCard;
  save: boolean;
}

/**
 * The card to charge: the one picked, else the last used (`cards` lists it first). Undefined when the customer
 * must pick or enter one, since an expired or removed card is never swapped for another without a tap.
 */
export function chooseCard(
  { cardId, entered }: CardSelection,
  cards: readonly SavedCard[],
  now: number,
): PayingCard | undefined {
  if (cardId === NEW_CARD) return entered;
  const card = cardId ? cards.find(({ id }) => id === cardId) : cards[0];
  return card && !cardExpired(card, now) ? card : undefined;
}
