import { createHmac } from 'node:crypto';
import { LruMap } from 'toad-cache';
import { MINUTE_MS } from '@/domain/londonTime';
import type { Context } from '../context';
import { onlyRow, statement } from '../db/database';
import { Refusal } from '../errors';

/** Lets a table be searched by an e-mail or network address without holding it. */
export const keyedHash = ({ settings }: Context, text: string) =>
  createHmac('sha256', settings.secret).update(text).digest('base64url');

const spend = statement<{ spent: number; expiresAt: string }>(
  'spend_allowance',
  `insert into allowances as a (key, spent, expires_at) values ($1, $2, $4)
   on conflict (key) do update set
     spent = case when a.expires_at <= $3 then $2 else a.spent + $2 end,
     expires_at = case when a.expires_at <= $3 then $4 else a.expires_at end
   returning spent, expires_at as "expiresAt"`,
);

export interface Allowance {
  name: string;
  max: number;
  windowMs: number;
}

export const allowanceKey = (context: Context, { name }: Allowance, who: string) =>
  keyedHash(context, `${name} ${who}`);

async function take(context: Context, allowance: Allowance, who: string, amount: number) {
  const now = context.now();
  const until = new Date(now.getTime() + allowance.windowMs);
  const row = onlyRow(await spend(context.db, allowanceKey(context, allowance, who), amount, now, until));
  const granted = Math.max(0, Math.min(amount, allowance.max - (row.spent - amount)));
  return { granted, expiresAt: Date.parse(row.expiresAt) };
}

function tooMany(waitMs: number) {
  const minutes = Math.max(1, Math.ceil(waitMs / MINUTE_MS));
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new Refusal(429, 'rate_limited', `Too many attempts. Try again in ${wait}`, {
    retryAfterMinutes: minutes,
  });
}

/** Counts one use in the database, so that the limit holds over every copy of the server, and refuses past it. */
export async function spendAllowance(context: Context, allowance: Allowance, who: string): Promise<void> {
  const { granted, expiresAt } = await take(context, allowance, who, 1);
  if (granted === 0) throw tooMany(expiresAt - context.now().getTime());
}

const SHARES = 60;
const MAX_CALLERS_REMEMBERED = 20_000;

/** The same limit for a hot path: a copy draws a share at a time and spends it in memory. */
export function shareAllowance(context: Context, allowance: Allowance) {
  const shareSize = Math.ceil(allowance.max / SHARES);
  const shares = new LruMap<{ left: number; expiresAt: number; exhausted: boolean; drawing?: Promise<void> }>(
    MAX_CALLERS_REMEMBERED,
  );

  return async (who: string): Promise<void> => {
    const share = shares.get(who) ?? { left: 0, expiresAt: 0, exhausted: false };
    shares.set(who, share);
    for (;;) {
      const waitMs = share.expiresAt - context.now().getTime();
      if (waitMs > 0 && share.left-- > 0) return;
      if (waitMs > 0 && share.exhausted) throw tooMany(waitMs);
      await (share.drawing ??= take(context, allowance, who, shareSize)
        .then(
          ({ granted, expiresAt }) =>
            void Object.assign(share, { left: granted, expiresAt, exhausted: granted < shareSize }),
        )
        .finally(() => (share.drawing = undefined)));
    }
  };
}
