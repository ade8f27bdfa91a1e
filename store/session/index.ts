import { getHealth, postPasscode, postPasscodeRequest, postSignOut } from '@/services/api/auth';
import type { PasscodeAnswer, SignInReply } from '@/domain/wire/auth';
import { api } from '../api';
import { serverDescribed } from '../connection/slice';
import { customerForgotten } from '../persist';
import type { AppThunk, RootState } from '../types';
import { signedIn } from './slice';

export const selectCustomer = (state: RootState) => state.session.customer;

export function selectSessionStage({ session }: RootState): 'signedOut' | 'registering' | 'ready' {
  if (!session.signedIn) return 'signedOut';
  return session.customer?.businessName ? 'ready' : 'registering';
}

export const describeServer =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http }) => {
    // A failure has already raised the offline bar.
    const health = await getHealth(http).catch(() => undefined);
    if (health) dispatch(serverDescribed(health));
  };

export const forgetCustomer =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { tokens, flush }) => {
    dispatch(customerForgotten());
    dispatch(api.util.resetApiState());
    await Promise.all([flush(), tokens.write(null)]);
  };

export const beginSession =
  ({ customer, accessToken, refreshToken }: SignInReply): AppThunk<Promise<void>> =>
  async (dispatch, getState, { tokens, flush }) => {
    // Wiped before the new tokens exist, so that even a crash here cannot upload one customer's edits as another's.
    const previous = selectCustomer(getState());
    if (previous && previous.id !== customer.id) await dispatch(forgetCustomer());
    dispatch(signedIn(customer));
    await Promise.all([flush(), tokens.write({ accessToken, refreshToken })]);
  };

export const askForPasscode =
  (email: string): AppThunk<Promise<unknown>> =>
  (_dispatch, _getState, { http }) =>
    postPasscodeRequest(http, email);

export const signInWithPasscode =
  (answer: PasscodeAnswer): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http }) =>
    dispatch(beginSession(await postPasscode(http, answer)));

export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http, tokens }) => {
    const held = await tokens.read();
    await dispatch(forgetCustomer());
    // Offline, the session is left to lapse: its tokens are gone from the device.
    if (held) postSignOut(http, held.refreshToken).catch(() => undefined);
  };
