import { eq } from 'drizzle-orm';
import type { Routes } from '../../context';
import { onlyRow } from '../../db/database';
import { operatorChanges } from '../../db/schema/operators';
import { unauthorised } from '../../errors';
import { bearerOf } from '../auth/sessions';
import { liveKeyId } from './keys';

declare module 'fastify' {
  interface FastifyRequest {
    operatorKeyId: string;
    changeId?: number;
    /** What a route adds to its entry in the change log, where the request alone does not tell. */
    changeOutcome?: object;
  }
  interface FastifyContextConfig {
    /** Keeps a route that publishes nothing out of the change log. */
    unlogged?: boolean;
  }
}

/** Admits only operator keys, and logs each change. The entry is written first, so no change can lack one. */
export const guardOperator: Routes = (api, { db, now }) => {
  api.decorateRequest('operatorKeyId', '').decorateRequest('changeId').decorateRequest('changeOutcome');

  api.addHook('onRequest', async (request) => {
    const keyId = await liveKeyId(db, bearerOf(request));
    if (!keyId) throw unauthorised('This needs an operator key that has not been revoked');
    request.operatorKeyId = keyId;
  });

  api.addHook('preHandler', async (request) => {
    const { method, url, body, routeOptions, operatorKeyId } = request;
    if (method === 'GET' || method === 'HEAD' || routeOptions.config.unlogged) return;
    const entry = {
      keyId: operatorKeyId,
      at: now(),
      method,
      path: url.replace(/\?.*/, ''),
      request: routeOptions.schema?.body && !Buffer.isBuffer(body) ? JSON.stringify(body) : null,
    };
    request.changeId = onlyRow(await db.insert(operatorChanges).values(entry).returning()).id;
  });

  api.addHook('onSend', async ({ changeId, changeOutcome, log }, { statusCode: status }) => {
    if (changeId === undefined) return;
    const entry = eq(operatorChanges.id, changeId);
    const refused = status >= 400 && status < 500;
    const closing = refused
      ? db.delete(operatorChanges).where(entry)
      : db.update(operatorChanges).set({ status, outcome: changeOutcome }).where(entry);
    // The change itself stands, so the operator is told so whatever happens to its entry.
    await closing.catch((err: unknown) => log.error({ err }, 'a change log entry was left open'));
  });
};
