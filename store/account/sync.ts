import { getAddresses, getCustomer } from '@/services/api/account';
import { sameJson } from '../sameJson';
import { customerReceived } from '../session/slice';
import type { Syncer } from '../types';
import { addressesReceived } from './slice';

export const accountSyncer: Syncer = {
  async pull(dispatch, getState, { http }) {
    const before = getState();
    const [customer, addresses] = await Promise.all([getCustomer(http), getAddresses(http)]);
    const { session, account } = getState();
    // What was saved while these were on their way is newer than they are.
    if (session.customer === before.session.customer && !sameJson(customer, session.customer))
      dispatch(customerReceived(customer));
    if (
      account.addresses === before.account.addresses &&
      !(account.loaded && sameJson(addresses, account.addresses))
    ) {
      dispatch(addressesReceived(addresses));
    }
  },
};
