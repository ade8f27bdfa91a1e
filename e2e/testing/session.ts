import type { BrowserContext } from '@playwright/test';
import { DEMO_PASSCODE, type SignInReply } from '@/domain/wire/auth';

/** `api.post('/orders', body)` gives the reply's body, and throws when the server refuses. */
export function apiCaller(serverUrl: string, token?: string) {
  const call =
    (method: string) =>
    async <Reply>(path: string, body?: unknown): Promise<Reply> => {
      const reply = await fetch(`${serverUrl}/api${path}`, {
        method,
        headers: {
          authorization: `Bearer ${token}`,
          ...(body ? { 'content-type': 'application/json' } : {}),
        },
        body: JSON.stringify(body),
      });
      const text = await reply.text();
      if (!reply.ok) throw new Error(`${method} ${path} gave ${reply.status}: ${text}`);
      return JSON.parse(text || 'null') as Reply;
    };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

export async function signIn(serverUrl: string, email: string) {
  const reply = await apiCaller(serverUrl).post<SignInReply>('/auth/otp/verify', {
    email,
    code: DEMO_PASSCODE,
  });
  return { ...reply, api: apiCaller(serverUrl, reply.accessToken) };
}

/** Leaves the browser as signing in would, once, so that a later sign-out survives a reload. */
export async function storeSession(context: BrowserContext, serverUrl: string, session: SignInReply) {
  const { accessToken, refreshToken, customer } = session;
  const entries = {
    'larder.tokens': JSON.stringify({ accessToken, refreshToken }),
    'larder.session': JSON.stringify({
      customer: JSON.stringify(customer),
      signedIn: 'true',
      _persist: '{"version":1}',
    }),
  };
  await context.addInitScript(
    ({ origin, mark, stored }) => {
      if (location.origin !== origin || localStorage.getItem(mark)) return;
      Object.assign(localStorage, stored, { [mark]: 'stored' });
    },
    { origin: new URL(serverUrl).origin, mark: `test.${crypto.randomUUID()}`, stored: entries },
  );
}
