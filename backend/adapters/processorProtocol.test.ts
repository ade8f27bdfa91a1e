import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startStandIn } from '../stand-ins/processor';
import { TEST_CARDS } from '../stand-ins/processor/testCards';
import { createProcessor, ProcessorError } from './processor';

// Runs against the stand-in, or against any implementation named by these settings: see docs/payments.md.
const url = process.env.PROTOCOL_TEST_URL;
const shopperFile = process.env.PROTOCOL_TEST_SHOPPER ?? 'backend/stand-ins/processor/testing/shopper.ts';

let standIn, target, processor, shopper;

beforeAll(async () => {
  standIn = url ? undefined : await startStandIn();
  target = standIn ?? { url, key: process.env.PROTOCOL_TEST_KEY };
  processor = createProcessor(target);
  shopper = await import(resolve(shopperFile));
});
afterAll(() => standIn?.close());

async function chargeWith(card, changes = {}) {
  const customer = changes.customer ?? randomUUID();
  const setup = await processor.createSetup({ customer });
  await shopper.enterCard(setup.url, TEST_CARDS[card].number);
  const request = {
    customer,
    source: setup.id,
    amountPence: 24235,
    currency: 'GBP',
    reference: '1001',
    save: false,
  };
  return { key: randomUUID(), request: { ...request, ...changes } };
}

async function charged(card, changes) {
  const { key, request } = await chargeWith(card, changes);
  return { key, request, answer: await processor.charge(key, request) };
}

it('refuses a wrong key', async () => {
  const stranger = createProcessor({ url: target.url, key: 'not-the-key' });
  await expect(stranger.findCharge(randomUUID())).rejects.toThrow('HTTP 401');
});

describe('card entry', () => {
  it('gives the face of the card once the customer has finished, to that customer only', async () => {
    const customer = randomUUID();
    const setup = await processor.createSetup({ customer });
    expect((await processor.findSetup(setup.id, customer)).card).toBeNull();

    await shopper.enterCard(setup.url, TEST_CARDS.mastercard.number);
    expect((await processor.findSetup(setup.id, customer)).card).toMatchObject({
      brand: 'Mastercard',
      last4: '4444',
    });
    expect(await processor.findSetup(setup.id, randomUUID())).toBeUndefined();
  });

  it("declines another customer's set-up or saved card", async () => {
    const { request, answer } = await charged('visa', { save: true });
    for (const source of [request.source, answer.savedCard.id]) {
      const theft = await processor.charge(randomUUID(), { ...request, source, customer: randomUUID() });
      expect(theft.status).toBe('declined');
    }
  });
});

describe('charging', () => {
  it('gives one payment for one key, however many calls race', async () => {
    const { key, request } = await chargeWith('visa');
    const answers = await Promise.all(Array.from({ length: 5 }, () => processor.charge(key, request)));
    const final = await processor.findCharge(key);
    expect(final.status).toBe('succeeded');
    for (const answer of answers) expect([final, { status: 'pending' }]).toContainEqual(answer);
  });

  it('refuses a key that comes back with another amount', async () => {
    const { key, request } = await charged('visa');
    await expect(processor.charge(key, { ...request, amountPence: 1 })).rejects.toThrow('HTTP 409');
  });

  it('declines the decline card, and remembers', async () => {
    const { key, answer } = await charged('declined', { save: true });
    expect(answer).toEqual({ status: 'declined', declineCode: expect.any(String) });
    expect(await processor.findCharge(key)).toEqual(answer);
  });

  it('does not find a key that it has not seen', async () => {
    expect(await processor.findCharge(randomUUID())).toBeUndefined();
  });

  it.each([
    ['approve', 'succeeded'],
    ['refuse', 'declined'],
  ])('waits for 3-D Secure: %s gives %s', async (choice, status) => {
    const { key, answer } = await charged('secure');
    expect(await processor.findCharge(key)).toEqual({
      status: 'action_required',
      actionUrl: answer.actionUrl,
    });
    await shopper.answerChallenge(answer.actionUrl, choice);
    expect((await processor.findCharge(key)).status).toBe(status);
  });
});

describe('voiding', () => {
  it('stops a charge that has not arrived yet', async () => {
    const { key, request } = await chargeWith('visa');
    expect(await processor.voidCharge(key)).toEqual({ status: 'voided' });
    expect(await processor.charge(key, request)).toEqual({ status: 'voided' });
  });

  it('stops a charge that is waiting for 3-D Secure', async () => {
    const { key, answer } = await charged('secure');
    expect(await processor.voidCharge(key)).toEqual({ status: 'voided' });
    await shopper.answerChallenge(answer.actionUrl, 'approve');
    expect(await processor.findCharge(key)).toEqual({ status: 'voided' });
  });

  it('reports a success that came first, and leaves it', async () => {
    const { key, answer } = await charged('visa');
    expect(await processor.voidCharge(key)).toEqual(answer);
  });
});

describe('refunding', () => {
  it('refunds a success, and a repeat changes nothing', async () => {
    const { key, request, answer } = await charged('visa');
    const refunded = { status: 'refunded', id: answer.id };
    expect(await processor.refund(key)).toEqual(refunded);
    expect(await processor.refund(key)).toEqual(refunded);
    expect(await processor.charge(key, request)).toEqual(refunded);
  });

  it('refunds nothing that was not taken', async () => {
    const { key, answer } = await charged('declined');
    expect(await processor.refund(key)).toEqual(answer);
    await expect(processor.refund(randomUUID())).rejects.toThrow(ProcessorError);
  });
});

describe('saved cards', () => {
  it('keeps a card only when asked, and charges it until it is removed', async () => {
    expect((await charged('visa')).answer.savedCard).toBeUndefined();

    const { request, answer } = await charged('visa', { save: true });
    const again = { ...request, source: answer.savedCard.id, save: false };
    expect((await processor.charge(randomUUID(), again)).status).toBe('succeeded');

    await processor.removeCard(answer.savedCard.id);
    await processor.removeCard(answer.savedCard.id);
    expect((await processor.charge(randomUUID(), again)).status).toBe('declined');
  });

  it('gives the same fingerprint to the same card number', async () => {
    const customer = randomUUID();
    const fingerprint = async (card) =>
      (await charged(card, { customer, save: true })).answer.savedCard.fingerprint;
    const first = await fingerprint('visa');
    expect(await fingerprint('visa')).toBe(first);
    expect(await fingerprint('mastercard')).not.toBe(first);
  });

  it('gives each saving of a card an id of its own', async () => {
    const { request, answer } = await charged('visa', { save: true });
    const again = await charged('visa', { customer: request.customer, save: true });
    expect(again.answer.savedCard.id).not.toBe(answer.savedCard.id);
  });
});
