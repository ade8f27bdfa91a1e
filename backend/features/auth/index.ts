import { eq, inArray, lte } from 'drizzle-orm';
import {
  passcodeAnswerSchema,
  passcodeRequestSchema,
  signInReplySchema,
  tokensSchema,
} from '@/domain/wire/auth';
import type { Feature } from '../../context';
import { allowances, passcodes, passkeyChallenges, passkeys, sessions } from '../../db/schema/auth';
import { allowanceKey, keyedHash } from '../../http/allowances';
import { customerWithEmail, readCustomer } from '../account/customers';
import { PER_EMAIL, redeemPasscode, sendPasscode } from './passcodes';
import { passkeyAccountRoutes, passkeySignInRoutes } from './passkeyRoutes';
import { bearerOf, endSession, refreshSession, startSession } from './sessions';

export const authFeature: Feature = {
  publicRoutes(api, context) {
    api.post(
      '/auth/otp/request',
      { schema: { summary: 'E-mail a one-time passcode', body: passcodeRequestSchema } },
      async (request) => {
        await sendPasscode(context, request.body.email, request.ip);
        return { sent: true };
      },
    );

    api.post(
      '/auth/otp/verify',
      {
        schema: {
          summary: 'Sign in with a passcode. A new e-mail starts an account',
          body: passcodeAnswerSchema,
          response: { 200: signInReplySchema },
        },
      },
      async ({ body }) => {
        await redeemPasscode(context, body);
        const customer = await customerWithEmail(context, body.email);
        return { ...(await startSession(context, customer.id)), customer };
      },
    );

    const security = [{ refresh: [] }];
    api.post(
      '/auth/refresh',
      { schema: { summary: 'Get a new access token', security, response: { 200: tokensSchema } } },
      (request) => refreshSession(context, bearerOf(request)),
    );

    api.post(
      '/auth/sign-out',
      { schema: { summary: 'End this session', security } },
      async (request, reply) => {
        await endSession(context, bearerOf(request));
        return reply.code(204).send();
      },
    );

    passkeySignInRoutes(api, context);
  },

  customerRoutes: passkeyAccountRoutes,

  jobs: [
    {
      name: 'clear-expired-sign-ins',
      everySeconds: 600,
      async run({ db, now }) {
        for (const table of [sessions, passcodes, passkeyChallenges, allowances]) {
          await db.delete(table).where(lte(table.expiresAt, now()));
        }
      },
    },
  ],

  async forgetCustomer(tx, customerId, context) {
    const email = (await readCustomer(tx, customerId)).email ?? '';
    await tx.update(sessions).set({ customerId: null }).where(eq(sessions.customerId, customerId));
    await tx.delete(passkeys).where(eq(passkeys.customerId, customerId));
    await tx.delete(passcodes).where(eq(passcodes.emailHash, keyedHash(context, email)));
    const keys = PER_EMAIL.map((allowance) => allowanceKey(context, allowance, email));
    await tx.delete(allowances).where(inArray(allowances.key, keys));
  },
};
