import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { HOUR_MS } from '@/domain/londonTime';
import { createProcessor, ProcessorError } from '../../adapters/processor';
import { startStandIn } from '.';
import { TEST_CARDS } from './testCards';
import { answerChallenge, enterCard } from './testing/shopper';

async function start(options = {}) {
  const standIn = await startStandIn(options);
  onTestFinished(standIn.close);
  return { standIn, processor: createProcessor(standIn) };
}

const chargeOf = (source, changes = {}) => ({
  customer: 'c1',
  source,
  amountPence: 129900,
  currency: 'GBP',
  reference: '1001',
  save: false,
  ...changes,
});

describe('the hosted pages', () => {
  it('names what is wrong with each field, and keeps what was typed as text', async () => {
    const { processor } = await start();
    const setup = await processor.createSetup({ customer: 'c1' });
    const page = await (await enterCard(setup.url, '"><b>4111', '01/20')).text();
    expect(page).toContain('Enter one of the test cards');
    expect(page).toContain('This card has expired');
    expect(page).toContain('value="&#34;&#62;&#60;b&#62;4111"');
    expect((await processor.findSetup(setup.id, 'c1')).card).toBeNull();
  });

  it.each(['8/49', '0849', '08 / 2049'])('reads the expiry %s', async (expiry) => {
    const { processor } = await start();
    const setup = await processor.createSetup({ customer: 'c1' });
    await enterCard(setup.url, '4242424242424242', expiry);
    expect((await processor.findSetup(setup.id, 'c1')).card).toMatchObject({ expMonth: 8, expYear: 2049 });
  });

  it('sends the system browser back to the app after the card and after 3-D Secure', async () => {
    const { processor } = await start();
    const returnUrl = 'larder://checkout';
    const setup = await processor.createSetup({ customer: 'c1', returnUrl });
    expect((await enterCard(setup.url, TEST_CARDS.secure.number)).headers.get('location')).toBe(returnUrl);

    const { actionUrl } = await processor.charge('k', chargeOf(setup.id, { returnUrl }));
    expect(await (await fetch(actionUrl)).text()).toContain('£1,299.00');
    expect((await answerChallenge(actionUrl)).headers.get('location')).toBe(returnUrl);
  });

  it('lets a set-up lapse after an hour', async () => {
    let time = Date.now();
    const { processor } = await start({ now: () => time });
    const setup = await processor.createSetup({ customer: 'c1' });
    time += HOUR_MS;
    expect((await fetch(setup.url)).status).toBe(404);
    expect(await processor.findSetup(setup.id, 'c1')).toBeUndefined();
  });
});

it('keeps saved cards and the ledger over a restart, without any card number', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'stand-in-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const stateFile = join(folder, 'state.jsonl');
  const first = await start({ stateFile });
  const setup = await first.processor.createSetup({ customer: 'c1' });
  await enterCard(setup.url);
  const { savedCard } = await first.processor.charge('k1', chargeOf(setup.id, { save: true }));
  await first.processor.removeCard(first.standIn.saveTestCard('c1', 'mastercard').processorCardId);

  const second = await start({ stateFile });
  expect(second.standIn.savedCards().map(({ id }) => id)).toEqual([savedCard.id]);
  expect((await second.processor.refund('k1')).status).toBe('refunded');
  expect(readFileSync(stateFile, 'utf8')).not.toMatch(/4242 ?4242/);
});

describe('faults', () => {
  it.each([
    ['fail', 0],
    ['lose_request', 0],
    ['lose_reply', 1],
  ])('%s rejects the call and leaves %i charges', async (fault, charges) => {
    const { standIn, processor } = await start();
    standIn.misbehave(() => fault);
    const request = chargeOf(standIn.saveTestCard('c1').processorCardId);
    await expect(processor.charge('k', request)).rejects.toThrow(ProcessorError);
    expect(standIn.ledger()).toHaveLength(charges);
  });

  it('gives up on a stalled call, with no token in the error', async () => {
    const { standIn } = await start();
    standIn.misbehave(() => new Promise(() => {}));
    const impatient = createProcessor({ ...standIn, timeoutMs: 20 });
    await expect(impatient.removeCard('card_secret')).rejects.toThrow(
      /^The card processor failed on DELETE \/cards: no answer in 20 ms$/,
    );
  });
});
