import type { Tokens } from '@/domain/wire/auth';
import type { TokenVault } from '../api/client';

const KEY = 'larder.tokens';

const parse = (stored: string | null) => JSON.parse(stored ?? 'null') as Tokens | null;

let known = parse(localStorage.getItem(KEY));

// Another tab has signed in or out, so what this one holds in memory may be someone else's.
addEventListener('storage', ({ key, newValue }) => {
  if (key === KEY && parse(newValue)?.refreshToken !== known?.refreshToken) location.reload();
});

export const tokenVault: TokenVault = {
  read: async () => known,
  async write(tokens) {
    known = tokens;
    if (tokens) localStorage.setItem(KEY, JSON.stringify(tokens));
    else localStorage.removeItem(KEY);
  },
};
