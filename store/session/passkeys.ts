import type { Passkey, SignInReply } from '@/domain/wire/auth';
import type { List } from '@/domain/wire/common';
import {
  createPasskey,
  presentPasskey,
  type CreationOptions,
  type RequestOptions,
} from '@/services/device/passkeys';
import { api } from '../api';
import type { AppThunk } from '../types';
import { beginSession } from '.';

const passkeysApi = api.injectEndpoints({
  endpoints: (build) => ({
    passkeys: build.query<List<Passkey>, void>({ query: () => ({ url: '/me/passkeys' }) }),
  }),
});

export const { usePasskeysQuery } = passkeysApi;

const listChanged = (list: List<Passkey>) =>
  passkeysApi.util.updateQueryData('passkeys', undefined, () => list);

/** Resolves to false when the device gave no passkey. */
export const signInWithPasskey =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { http }) => {
    const credential = await presentPasskey(
      (await http.post<RequestOptions>('/auth/passkey/request', {})).data,
    );
    if (!credential) return false;
    await dispatch(beginSession((await http.post<SignInReply>('/auth/passkey/verify', credential)).data));
    return true;
  };

/** Resolves to false when the device made no passkey. */
export const addPasskey =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { http }) => {
    const credential = await createPasskey(
      (await http.post<CreationOptions>('/me/passkeys/request', {})).data,
    );
    if (!credential) return false;
    dispatch(listChanged((await http.post<List<Passkey>>('/me/passkeys', credential)).data));
    return true;
  };

export const removePasskey =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http }) => {
    dispatch(listChanged((await http.delete<List<Passkey>>(`/me/passkeys/${id}`)).data));
  };
