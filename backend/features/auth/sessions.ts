import { createHash, randomBytes, webcrypto } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { LruMap } from 'toad-cache';
import { DAY_MS, MINUTE_MS } from '@/domain/londonTime';
import type { Tokens } from '@/domain/wire/auth';
import type { Context, Routes, Settings } from '../../context';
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
const TOKENS_REMEMBERED = 10_000;

export const bearerOf = (request: FastifyRequest) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Enough for a long random token, which cannot be guessed from its hash. */
export const tokenHash = (token: string) => createHash('sha256').update(token).digest('base64url');

type Issuer = Pick<Context, 'db' | 'now'> & { settings: Pick<Settings, 'secret'> };

const signingKey = ({ settings }: Issuer) =>
  webcrypto.subtle.importKey('raw', Buffer.from(settings.secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);

const fromNow = ({ now }: Issuer, ms: number) => new Date(now().getTime() + ms);

async function accessTokenFor(context: Issuer, sessionId: string) {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setExpirationTime(fromNow(context, ACCESS_MS))
    .sign(await signingKey(context));
}

export async function startSession(context: Issuer, customerId: string): Promise<Tokens> {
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

/** Checks each token's signature once, since WebCrypto does that on another thread and costs more than a query. */
function tokenReader(context: Context) {
  const key = signingKey(context);
  const verified = new LruMap<JWTPayload>(TOKENS_REMEMBERED);

  return async (token: string) => {
    const currentDate = context.now();
    const known = verified.get(token);
    if (known?.exp && currentDate.getTime() < known.exp * 1000) return known;
    const { payload } = await jwtVerify(token, await key, { algorithms: ['HS256'], currentDate }).catch(
      () => {
        throw unauthorised();
      },
    );
    verified.set(token, payload);
    return payload;
  };
}

/** Looks the session up on every request, so that signing out or deleting the account takes effect at once. */
export const guardCustomer: Routes = (api, context) => {
  const readToken = tokenReader(context);
  api.decorateRequest('customerId', '');
  api.addHook('onRequest', async (request) => {
    const { sub } = await readToken(bearerOf(request));
    const [session] = await sessionOwner(context.db, sub);
    if (!session) throw unauthorised();
    request.customerId = session.customerId;
  });
};
