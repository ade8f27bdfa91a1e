import type { Slot } from '../wire/branches';
import type { SavedCard } from '../wire/payments';
import { chooseCard, type CardSelection, type PayingCard } from './cardChoice';
import { chooseDestination, deliveryBar } from './destination';
import type { DeliveryBar, Destination, DestinationChoice, Places } from './destination';
import { bookableSlots, preselectSlot, startsAt, usualTime } from './slotChoice';

export const STEPS = ['fulfilment', 'slot', 'payment', 'review'] as const;
export type Step = (typeof STEPS)[number];

/** What the customer has picked, or seen and gone on with. The rest comes from habit. */
export interface Choices {
  destination: DestinationChoice;
  slot?: Slot;
  card: CardSelection;
}

export interface Circumstances extends Places {
  subtotalPence: number;
  /** The destination's slots, or undefined while they load. */
  slots: readonly Slot[] | undefined;
  cards: readonly SavedCard[];
  now: number;
}

export interface Plan extends Destination {
  deliveryBar?: DeliveryBar;
  slots?: Slot[];
  slot?: Slot;
  /** The slot that the customer had, when it has since filled or closed. */
  lostSlot?: Slot;
  usualTime?: string;
  card?: PayingCard;
  /** The first step that needs the customer. Review when none does. */
  firstOpenStep: Step;
}

export function planCheckout(choices: Choices, facts: Circumstances): Plan {
  const wanted = chooseDestination(choices.destination, facts);
  const bar = deliveryBar(facts.subtotalPence, facts);
  // Collection is then offered in its place, and waits for the customer's word.
  const barred = wanted.fulfilment === 'deliver' && !!bar;
  const destination = barred
    ? chooseDestination({ ...choices.destination, fulfilment: 'collect' }, facts)
    : wanted;
  const { fulfilment, slotQuery } = destination;
  const usual = usualTime(facts.history, fulfilment);
  const slots = facts.slots && bookableSlots(facts.slots, facts.now);

  const stillApplies =
    choices.slot?.branchId === slotQuery?.branchId && choices.slot?.fulfilment === fulfilment;
  const picked = stillApplies ? choices.slot : undefined;
  const slot = picked ? slots?.find(({ id }) => id === picked.id) : slots && preselectSlot(slots, usual);
  const card = chooseCard(choices.card, facts.cards, facts.now);

  const settled: Record<Step, boolean> = {
    fulfilment: !!slotQuery && !barred && (facts.history.length > 0 || !!choices.destination.fulfilment),
    // While slots load, a customer with a habit waits on Review and not on a step that they will skip.
    slot: picked
      ? !slots || !!slot
      : !choices.slot && !!usual && (!slots || (!!slot && startsAt(slot, usual))),
    payment: !!card,
    review: false,
  };

  return {
    ...destination,
    deliveryBar: bar,
    slots,
    slot,
    lostSlot: slots && !slot ? picked : undefined,
    usualTime: usual,
    card,
    firstOpenStep: STEPS.find((step) => !settled[step]) ?? 'review',
  };
}
