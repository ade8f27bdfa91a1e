import { setTimeout as sleep } from 'node:timers/promises';
import type { Tokens } from '@/domain/wire/auth';
import type { ErrorReply } from '@/domain/wire/common';

export interface Network {
  serverUrls: string[];
  /** Every request to our API, for the card-number scan. */
  sent: string[];
  count: (what: string) => void;
}

type Reply<Body> = { ok: true; body: Body } | { ok: false; body: ErrorReply };

/** A phone on poor signal: it loses replies, taps twice, and repeats a request until it has a definite answer. */
export function unreliableClient({ serverUrls, sent, count }: Network, tokens: Tokens, random: () => number) {
  async function send(method: string, path: string, body?: string, bearer = tokens.accessToken) {
    sent.push(`${method} ${path} ${body}`);
    try {
      const response = await fetch(`${serverUrls[Math.floor(random() * serverUrls.length)]}/api${path}`, {
        method,
        body,
        headers: { authorization: `Bearer ${bearer}`, ...(body && { 'content-type': 'application/json' }) },
      });
      const text = await response.text();
      if (response.status === 500) count('server errors');
      return {
        ok: response.ok,
        status: response.status,
        body: text ? (JSON.parse(text) as unknown) : undefined,
      };
    } catch {
      return undefined;
    }
  }

  return async function call<Body>(method: string, path: string, payload?: object): Promise<Reply<Body>> {
    const body = JSON.stringify(payload);
    for (;;) {
      const doubleTap = method === 'POST' && random() < 0.1;
      if (doubleTap) count('double taps');
      const [reply] = await Promise.all([send(method, path, body), doubleTap && send(method, path, body)]);
      if (reply?.status === 401) {
        const refreshed = await send('POST', '/auth/refresh', undefined, tokens.refreshToken);
        if (refreshed?.ok) Object.assign(tokens, refreshed.body);
      } else if (reply && reply.status < 500) {
        if (random() >= 0.05) return reply as Reply<Body>;
        count('API replies dropped');
      }
      await sleep(20);
    }
  };
}

export type Client = ReturnType<typeof unreliableClient>;
