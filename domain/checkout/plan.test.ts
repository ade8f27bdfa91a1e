import { describe, expect, it } from 'vitest';
import { londonInstant } from '../londonTime';
import { NEW_CARD } from './cardChoice';
import { planCheckout, type Choices, type Circumstances } from './plan';
import { sampleAddress, sampleBranch, sampleCard, sampleOrder, sampleSlot } from './testing/samples';

const leeds = sampleBranch({ id: 'leeds', lat: 53.8, lng: -1.55, deliveryPostcodePrefixes: ['LS'] });
const truro = sampleAddress({ id: 'truro', postcode: 'TR1 2AB' });
const slots = [
  sampleSlot('2027-01-07', '06:00'),
  sampleSlot('2027-01-07', '08:00'),
  sampleSlot('2027-01-08', '08:00'),
];

const plan = (choices: Partial<Choices> = {}, facts: Partial<Circumstances> = {}) =>
  planCheckout(
    { destination: {}, card: { save: false }, ...choices },
    {
      customer: { defaultBranchId: null, postcode: 'LS1 4AB' },
      addresses: [sampleAddress({ id: 'office', isDefault: true }), sampleAddress()],
      branches: [sampleBranch(), leeds],
      history: [sampleOrder()],
      subtotalPence: 20_000,
      slots,
      cards: [sampleCard(), sampleCard({ id: 'spare' })],
      now: londonInstant('2027-01-06', '23:59'),
      ...facts,
    },
  );

describe('a returning customer', () => {
  it('lands on Review with their last address, their usual time and their last card', () => {
    expect(plan()).toMatchObject({
      firstOpenStep: 'review',
      address: { id: 'kitchen' },
      slotQuery: { branchId: 'enfield', fulfilment: 'deliver' },
      slot: { id: '2027-01-07 08:00' },
      card: { id: 'visa' },
    });
  });

  it('waits on Review while the slots load', () => {
    expect(plan({}, { slots: undefined })).toMatchObject({ firstOpenStep: 'review', slot: undefined });
  });

  it.each([
    [12_000, 3000],
    [14_999, 1],
  ])('stops at fulfilment with a subtotal of %i, %i short', (subtotalPence, shortPence) => {
    expect(plan({}, { subtotalPence })).toMatchObject({
      firstOpenStep: 'fulfilment',
      fulfilment: 'collect',
      deliveryBar: { reason: 'below_minimum', shortPence },
    });
  });

  it('can have 15000 delivered', () => {
    expect(plan({}, { subtotalPence: 15_000 }).firstOpenStep).toBe('review');
  });

  it('stops at fulfilment when the address is no longer covered, though another is', () => {
    const stopped = plan({}, { addresses: [{ ...truro, id: 'kitchen' }, sampleAddress({ id: 'office' })] });
    expect(stopped).toMatchObject({ firstOpenStep: 'fulfilment', deliveryBar: undefined });
  });

  it('stops at the slot when none is left at the usual time, with the earliest offered', () => {
    expect(plan({}, { slots: slots.slice(0, 1) })).toMatchObject({ firstOpenStep: 'slot', slot: slots[0] });
  });

  it('stops at payment rather than charge another card when the last used has expired', () => {
    const cards = [sampleCard({ expMonth: 12, expYear: 2026 }), sampleCard({ id: 'spare' })];
    expect(plan({}, { cards })).toMatchObject({ firstOpenStep: 'payment', card: undefined });
    expect(plan({ card: { cardId: 'spare', save: false } }, { cards }).firstOpenStep).toBe('review');
  });
});

describe('a slot that the customer has seen', () => {
  const choices = { slot: slots[1] };

  it('is not swapped for another when it fills', () => {
    expect(plan(choices, { slots: slots.slice(2) })).toMatchObject({
      firstOpenStep: 'slot',
      slot: undefined,
      lostSlot: slots[1],
      card: { id: 'visa' },
    });
  });

  it('is good at 23:59 and lost at 00:01', () => {
    expect(plan(choices).slot).toEqual(slots[1]);
    expect(plan(choices, { now: londonInstant('2027-01-07', '00:01') }).lostSlot).toEqual(slots[1]);
  });

  it('is asked for again after a switch to collection', () => {
    const history = [sampleOrder(), sampleOrder({ fulfilment: 'collect' })];
    const switched = plan({ ...choices, destination: { fulfilment: 'collect' } }, { history });
    expect(switched).toMatchObject({ firstOpenStep: 'slot', lostSlot: undefined });
  });
});

describe('a new customer', () => {
  const fresh = { history: [], cards: [], addresses: [] };
  const destination = { fulfilment: 'collect' } as const;

  it('is offered collection from the nearest branch, or from their default', () => {
    expect(plan({}, fresh)).toMatchObject({ fulfilment: 'collect', branch: leeds, deliveryBar: undefined });
    const customer = { defaultBranchId: 'enfield', postcode: 'LS1 4AB' };
    expect(plan({}, { ...fresh, customer }).branch?.id).toBe('enfield');
  });

  it('walks every step', () => {
    const slot = sampleSlot('2027-01-07', '06:00', { branchId: 'leeds', fulfilment: 'collect' });
    const card = { cardId: NEW_CARD, save: true };
    const entered = { ...sampleCard(), token: 'tok_1' };
    const progress = [
      {},
      { destination },
      { destination, slot, card },
      { destination, slot, card: { ...card, entered } },
    ];
    expect(progress.map((choices) => plan(choices, { ...fresh, slots: [slot] }).firstOpenStep)).toEqual([
      'fulfilment',
      'slot',
      'payment',
      'review',
    ]);
  });

  it('cannot choose delivery when no address of theirs is covered', () => {
    expect(plan({}, { ...fresh, addresses: [truro] }).deliveryBar).toEqual({ reason: 'not_covered' });
  });
});
