import type { ErrorReply } from '@/domain/wire/common';
import { CommandFailure, reasonFor } from './failure';

export interface ServerOptions {
  url: string;
  key?: string;
}

type AdminClient = <Reply>(method: string, path: string, json?: string) => Promise<Reply>;

export function adminClient({ url, key = '' }: ServerOptions): AdminClient {
  if (!/^https?:\/\//.test(url) || !URL.canParse(url)) {
    throw new CommandFailure(`--url ${url} is not an address such as https://shop.example.com.`);
  }
  if (!/^[\w-]+$/.test(key.trim())) {
    throw new CommandFailure(
      'Give an operator key with --key or LARDER_OPERATOR_KEY. `larder key create NAME` makes one, ' +
        "and the demo's is the text in operator.key, in its data folder.",
    );
  }
  const base = `${url.replace(/(\/api)?\/*$/, '')}/api/admin`;

  return async <Reply>(method: string, path: string, json?: string) => {
    const response = await fetch(base + path, {
      method,
      body: json,
      redirect: 'manual',
      headers: { authorization: `Bearer ${key.trim()}`, ...(json && { 'content-type': 'application/json' }) },
    }).catch((error: unknown) => {
      throw new CommandFailure(`No answer from ${url}: ${reasonFor(error)}.`);
    });
    const reply: unknown = await response.json().catch(() => undefined);
    if (response.status === 204 || (response.ok && reply)) return reply as Reply;
    const message = (reply as ErrorReply | undefined)?.message ?? 'This is not a reply from Larder.';
    throw new CommandFailure(`${url} answered ${response.status}: ${message}`);
  };
}
