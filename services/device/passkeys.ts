import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import type * as Passkeys from 'react-native-passkeys';

export type CreationOptions = Parameters<typeof Passkeys.create>[0];
export type RequestOptions = Parameters<typeof Passkeys.get>[0];

// The library throws on import where its native half is missing, as in Expo Go.
const linked = Platform.OS === 'web' || requireOptionalNativeModule('ReactNativePasskeys') !== null;
// eslint-disable-next-line @typescript-eslint/no-require-imports
const library = () => require('react-native-passkeys') as typeof Passkeys;

export const passkeysSupported = () => linked && library().isSupported();

/** These two give null when the person cancels or the device declines, which platforms do not tell apart. */
export const createPasskey = (options: CreationOptions) =>
  library()
    .create(options)
    .catch(() => null);

export const presentPasskey = (options: RequestOptions) =>
  library()
    .get(options)
    .catch(() => null);
