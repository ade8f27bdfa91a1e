import type { Address, AddressInput, CustomerChange } from '@/domain/wire/account';
import {
  deleteAddress,
  deleteCustomer,
  getAddresses,
  patchCustomer,
  putAddress,
} from '@/services/api/account';
import { failureOf } from '@/services/api/errors';
import { forgetCustomer } from '../session';
import { customerReceived } from '../session/slice';
import type { AppThunk, RootState } from '../types';
import { addressesReceived } from './slice';

/** The default address is first. */
export const selectAddresses = (state: RootState) => state.account.addresses;

export const selectAddressesLoaded = (state: RootState) => state.account.loaded;

export const changeAccount =
  (change: CustomerChange): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http }) => {
    dispatch(customerReceived(await patchCustomer(http, change)));
  };

export const saveAddress =
  (id: string, input: AddressInput): AppThunk<Promise<Address>> =>
  async (dispatch, _getState, { http }) => {
    const address = await putAddress(http, id, input);
    dispatch(addressesReceived(await getAddresses(http)));
    return address;
  };

export const removeAddress =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http }) => {
    await deleteAddress(http, id);
    dispatch(addressesReceived(await getAddresses(http)));
  };

export const deleteMyData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http }) => {
    await deleteCustomer(http).catch((error: unknown) => {
      // The reply to an earlier try was lost.
      if (failureOf(error).code !== 'account_deleted') throw error;
    });
    await dispatch(forgetCustomer());
  };
