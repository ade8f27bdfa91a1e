import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { MINUTE_MS } from '@/domain/londonTime';
import { passkeySchema, signInReplySchema } from '@/domain/wire/auth';
import { idParamsSchema, listOf } from '@/domain/wire/common';
import type { Context, Routes } from '../../context';
import { passkeyChallenges, passkeys } from '../../db/schema/auth';
import { badRequest, conflict, found } from '../../errors';
import { spendAllowance } from '../../http/allowances';
import { readCustomer } from '../account/customers';
import { startSession } from './sessions';

// Loaded on first use: its certificate parsers take more memory and start-up time than any other part.
const webAuthn = () => import('@simplewebauthn/server');

const CHALLENGE_MS = 5 * MINUTE_MS;
const MAX_PASSKEYS = 20;
const CHALLENGES = { name: 'passkey challenges', max: 60, windowMs: 15 * MINUTE_MS };

const encoded = z
  .string()
  .max(20_000)
  .regex(/^[\w-]*$/);
const credentialOf = <Shape extends z.ZodRawShape>(response: Shape) =>
  z.object({
    id: encoded,
    rawId: encoded,
    type: z.literal('public-key').default('public-key'),
    response: z.object({ clientDataJSON: encoded, ...response }),
  });

const hostOf = ({ settings }: Context) => new URL(settings.publicUrl).hostname;

async function remember<Options extends { challenge: string }>(
  context: Context,
  caller: string,
  options: Options,
) {
  await spendAllowance(context, CHALLENGES, caller);
  const expiresAt = new Date(context.now().getTime() + CHALLENGE_MS);
  await context.db.insert(passkeyChallenges).values({ challenge: options.challenge, expiresAt });
  return options;
}

function expectations(context: Context) {
  const androidOrigins = (context.settings.androidApp?.fingerprints ?? []).map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return {
    expectedRPID: hostOf(context),
    expectedOrigin: [
      new URL(context.settings.publicUrl).origin,
      `https://${hostOf(context)}`,
      ...androidOrigins,
    ],
    async expectedChallenge(challenge: string) {
      const used = await context.db
        .delete(passkeyChallenges)
        .where(
          and(eq(passkeyChallenges.challenge, challenge), gt(passkeyChallenges.expiresAt, context.now())),
        )
        .returning();
      return used.length > 0;
    },
  };
}

function refuse(): never {
  throw badRequest('passkey_refused', 'That passkey was not accepted. Try again, or use an e-mailed code');
}

export const passkeySignInRoutes: Routes = (api, context) => {
  api.post(
    '/auth/passkey/request',
    { schema: { summary: 'Get the options for a passkey sign-in' } },
    async (request) => {
      const { generateAuthenticationOptions } = await webAuthn();
      const options = await generateAuthenticationOptions({
        rpID: hostOf(context),
        userVerification: 'required',
      });
      return remember(context, request.ip, options);
    },
  );

  api.post(
    '/auth/passkey/verify',
    {
      schema: {
        summary: 'Sign in with a passkey',
        body: credentialOf({ authenticatorData: encoded, signature: encoded }),
        response: { 200: signInReplySchema },
      },
    },
    async ({ body }) => {
      const [passkey = refuse()] = await context.db
        .select()
        .from(passkeys)
        .where(eq(passkeys.credentialId, body.id));
      const { verifyAuthenticationResponse } = await webAuthn();
      const { verified, authenticationInfo } = await verifyAuthenticationResponse({
        ...expectations(context),
        response: { ...body, clientExtensionResults: {} },
        credential: {
          id: body.id,
          publicKey: Buffer.from(passkey.publicKey, 'base64url'),
          counter: passkey.counter,
        },
      }).catch(refuse);
      if (!verified) refuse();
      await context.db
        .update(passkeys)
        .set({ counter: authenticationInfo.newCounter })
        .where(eq(passkeys.id, passkey.id));
      const customer = await readCustomer(context.db, passkey.customerId);
      return { ...(await startSession(context, customer.id)), customer };
    },
  );
};

export const passkeyAccountRoutes: Routes = (api, context) => {
  const { db } = context;
  const ownedBy = (customerId: string) =>
    db.select().from(passkeys).where(eq(passkeys.customerId, customerId)).orderBy(passkeys.createdAt);
  const list = async (customerId: string) => ({
    items: (await ownedBy(customerId)).map(({ id, createdAt }) => ({
      id,
      createdAt: createdAt.toISOString(),
    })),
  });
  const response = { 200: listOf(passkeySchema) };

  api.get('/me/passkeys', { schema: { summary: 'List passkeys', response } }, (request) =>
    list(request.customerId),
  );

  api.post(
    '/me/passkeys/request',
    { schema: { summary: 'Get the options for a new passkey' } },
    async (request) => {
      const existing = await ownedBy(request.customerId);
      if (existing.length >= MAX_PASSKEYS)
        throw conflict('limit', `An account holds ${MAX_PASSKEYS} passkeys. Remove one first`);
      const customer = await readCustomer(db, request.customerId);
      const { generateRegistrationOptions } = await webAuthn();
      const options = await generateRegistrationOptions({
        rpName: 'Larder',
        rpID: hostOf(context),
        userID: Buffer.from(customer.id),
        userName: customer.email ?? '',
        userDisplayName: customer.businessName ?? '',
        excludeCredentials: existing.map(({ credentialId }) => ({ id: credentialId })),
        authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      });
      return remember(context, request.ip, options);
    },
  );

  api.post(
    '/me/passkeys',
    { schema: { summary: 'Add a passkey', body: credentialOf({ attestationObject: encoded }), response } },
    async ({ body, customerId }) => {
      const { verifyRegistrationResponse } = await webAuthn();
      const { registrationInfo = refuse() } = await verifyRegistrationResponse({
        ...expectations(context),
        response: { ...body, clientExtensionResults: {} },
      }).catch(refuse);
      const { id: credentialId, publicKey, counter } = registrationInfo.credential;
      const added = await db
        .insert(passkeys)
        .values({
          customerId,
          credentialId,
          counter,
          publicKey: Buffer.from(publicKey).toString('base64url'),
          createdAt: context.now(),
        })
        .onConflictDoNothing()
        .returning();
      if (added.length === 0) refuse();
      return list(customerId);
    },
  );

  api.delete(
    '/me/passkeys/:id',
    { schema: { summary: 'Remove a passkey', params: idParamsSchema, response } },
    async ({ params, customerId }) => {
      const [removed] = await db
        .delete(passkeys)
        .where(and(eq(passkeys.id, params.id), eq(passkeys.customerId, customerId)))
        .returning();
      found(removed, 'passkey');
      return list(customerId);
    },
  );
};
