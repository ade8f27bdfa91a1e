import { createHash, randomBytes, webcrypto } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { DAY_MS, MINUTE_MS } from '@/domain/londonTime';
import type { Tokens } from '@/domain/wire/auth';
import type { Context, Routes } from '../../context';
import { onlyRow, statement } from '../../db/database';
import { sessions } from '../../db/schema/auth';
import { Refusal, unauthorised } from '../../errors';

declare module 'fastify' {
  interface FastifyRequest {
    customerId: string;
  }
}

const ACCESS_MS = 15 * MINUTE_MS;
const IDLE_SESSION_MS = 90 * DAY_MS;

export const bearerOf = (request: FastifyRequest) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Enough for a long random token, which cannot be guessed from its hash. */
export const tokenHash = (token: string) => createHash('sha256').update(token).digest('base64url');

const signingKey = ({ settings }: Context) =>
  webcrypto.subtle.importKey('raw', Buffer.from(settings.secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);

const fromNow = ({ now }: Context, ms: number) => new Date(now().getTime() + ms);

async function accessTokenFor(context: Context, sessionId: string) {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setExpirationTime(fromNow(context, ACCESS_MS))
    .sign(await signingKey(context));
}

export async function startSession(context: Context, customerId: string): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  const session = await context.db
    .insert(sessions)
    .values({
      customerId,
      refreshHash: tokenHash(refreshToken),
      expiresAt: fromNow(context, IDLE_SESSION_MS),
    })
    .returning();
  return { accessToken: await accessTokenFor(context, onlyRow(session).id), refreshToken };
}

/** The refresh token stays the same, so a reply lost on poor signal cannot sign anyone out. */
export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  const [session] = await context.db
    .update(sessions)
    .set({ expiresAt: fromNow(context, IDLE_SESSION_MS) })
    .where(and(eq(sessions.refreshHash, tokenHash(refreshToken)), gt(sessions.expiresAt, context.now())))
    .returning();
  if (!session) throw unauthorised();
  if (!session.customerId) throw new Refusal(401, 'account_deleted', 'This account has been deleted');
  return { accessToken: await accessTokenFor(context, session.id), refreshToken };
}

export const endSession = ({ db }: Context, refreshToken: string) =>
  db.delete(sessions).where(eq(sessions.refreshHash, tokenHash(refreshToken)));

const sessionOwner = statement<{ customerId: string }>(
  'session_owner',
  'select customer_id as "customerId" from sessions where id = $1 and customer_id is not null',
);

/** Looks the session up on every request, so that signing out or deleting the account takes effect at once. */
export const guardCustomer: Routes = (api, context) => {
  const key = signingKey(context);
  api.decorateRequest('customerId', '');
  api.addHook('onRequest', async (request) => {
    const options = { algorithms: ['HS256'], currentDate: context.now() };
    const { payload } = await jwtVerify(bearerOf(request), await key, options).catch(() => {
      throw unauthorised();
    });
    const [session] = await sessionOwner(context.db, payload.sub);
    if (!session) throw unauthorised();
    request.customerId = session.customerId;
  });
};
