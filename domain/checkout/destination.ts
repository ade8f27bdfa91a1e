import { deliveringBranch, nearestBranch } from '../postcodes';
import { shortOfDelivery } from '../pricing';
import type { Address, Customer } from '../wire/account';
import type { Branch, Fulfilment, SlotQuery } from '../wire/branches';
import type { PastOrder } from './slotChoice';

export interface DestinationChoice {
  fulfilment?: Fulfilment;
  branchId?: string;
  addressId?: string;
}

export interface Places {
  customer: Pick<Customer, 'defaultBranchId' | 'postcode'> | null | undefined;
  addresses: readonly Address[];
  branches: readonly Branch[];
  /** Paid orders, newest first. */
  history: readonly PastOrder[];
}

export interface Destination {
  fulfilment: Fulfilment;
  /** Where the customer would collect and where we would deliver, whichever of the two is chosen. */
  branch?: Branch;
  address?: Address;
  /** Whose slots apply. Undefined while there is no branch, or none delivers to the address. */
  slotQuery?: SlotQuery;
}

export type DeliveryBar = { reason: 'below_minimum'; shortPence: number } | { reason: 'not_covered' };

const byId = <Item extends { id: string }>(items: readonly Item[], id: string | null | undefined) =>
  items.find((item) => item.id === id);

/** Fills what the customer has not chosen from their last orders, then from their account. */
export function chooseDestination(choice: DestinationChoice, places: Places): Destination {
  const { customer, addresses, branches, history } = places;
  const last = (fulfilment: Fulfilment) => history.find((order) => order.fulfilment === fulfilment);
  const fulfilment = choice.fulfilment ?? history[0]?.fulfilment ?? 'collect';
  const branch =
    byId(branches, choice.branchId) ??
    byId(branches, last('collect')?.branchId) ??
    byId(branches, customer?.defaultBranchId) ??
    nearestBranch(branches, customer?.postcode ?? '');
  const address =
    byId(addresses, choice.addressId) ??
    byId(addresses, last('deliver')?.addressId) ??
    addresses.find(({ isDefault }) => isDefault) ??
    addresses[0];
  const serving =
    fulfilment === 'collect'
      ? branch
      : address && deliveringBranch(branches, address.postcode, customer?.defaultBranchId);
  return { fulfilment, branch, address, slotQuery: serving && { branchId: serving.id, fulfilment } };
}

/** Why delivery cannot be chosen. A customer with no address can choose it, and adds one there. */
export function deliveryBar(subtotalPence: number, { addresses, branches }: Places): DeliveryBar | undefined {
  const shortPence = shortOfDelivery(subtotalPence);
  if (shortPence > 0) return { reason: 'below_minimum', shortPence };
  const noneCovered = addresses.every(({ postcode }) => !deliveringBranch(branches, postcode));
  return addresses.length > 0 && noneCovered ? { reason: 'not_covered' } : undefined;
}
