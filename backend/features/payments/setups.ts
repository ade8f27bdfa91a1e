import { HOUR_MS } from '@/domain/londonTime';
import type { CardFace, CardSetup } from '@/domain/wire/payments';
import type { Context } from '../../context';
import { found, Refusal } from '../../errors';
import { spendAllowance } from '../../http/allowances';

// Keeps an account from being used to try out stolen cards.
const SETUPS = { name: 'card set-ups', max: 60, windowMs: HOUR_MS };

const unavailable =
  ({ log }: Context) =>
  (err: unknown): never => {
    log.warn({ err }, 'the card processor is unavailable');
    throw new Refusal(
      503,
      'processor_unavailable',
      'Card payments are not answering. Nothing was charged. Try again in a moment',
    );
  };

export async function startSetup(context: Context, customer: string, returnUrl?: string): Promise<CardSetup> {
  await spendAllowance(context, SETUPS, customer);
  const { id, url } = await context.processor
    .createSetup({ customer, returnUrl })
    .catch(unavailable(context));
  return { id, url };
}

/** Null until the customer has finished on the processor's page. The set-up's id is then the card's token. */
export async function enteredCard(
  context: Context,
  customer: string,
  setupId: string,
): Promise<CardFace | null> {
  const setup = await context.processor.findSetup(setupId, customer).catch(unavailable(context));
  return found(setup, 'card entry').card;
}
