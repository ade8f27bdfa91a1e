import { skipToken } from '@reduxjs/toolkit/query';
import { planCheckout } from '@/domain/checkout/plan';
import { selectBasketQuote } from '@/store/basket';
import { selectCards } from '@/store/cards';
import { selectChoices, selectPlaces, useSlotsQuery } from '@/store/checkout';
import { useAppSelector } from './useStore';

const SLOT_REFRESH_MS = 30_000;

/** Checkout as it stands: the customer's choices, with habit filling the gaps. */
export function useCheckoutPlan(now: number) {
  const choices = useAppSelector(selectChoices);
  const places = useAppSelector(selectPlaces);
  const cards = useAppSelector(selectCards);
  const subtotalPence = useAppSelector((state) => selectBasketQuote(state).totals.subtotalPence);
  const facts = { ...places, cards, subtotalPence, now };

  const { slotQuery } = planCheckout(choices, { ...facts, slots: undefined });
  const { currentData, isError, refetch } = useSlotsQuery(slotQuery ?? skipToken, {
    refetchOnMountOrArgChange: true,
    pollingInterval: SLOT_REFRESH_MS,
  });
  return {
    plan: planCheckout(choices, { ...facts, slots: currentData }),
    /** Given only when there are no slots to show because they could not be loaded. */
    reloadSlots: isError && !currentData ? () => void refetch() : undefined,
  };
}
