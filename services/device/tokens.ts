import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { Tokens } from '@/domain/wire/auth';
import type { TokenVault } from '../api/client';

const KEY = 'larder.tokens';
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The keychain is too slow to ask on every call.
let known: Tokens | null | undefined;

export const tokenVault: TokenVault = {
  async read() {
    if (known === undefined) {
      const stored = await getItemAsync(KEY, options);
      known = JSON.parse(stored ?? 'null') as Tokens | null;
    }
    return known;
  },
  async write(tokens) {
    known = tokens;
    await (tokens ? setItemAsync(KEY, JSON.stringify(tokens), options) : deleteItemAsync(KEY, options));
  },
};
