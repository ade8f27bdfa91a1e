import type { Slot, SlotQuery } from '@/domain/wire/branches';
import type { List } from '@/domain/wire/common';
import { api } from '../api';
import type { AppThunk } from '../types';

const slotsApi = api.injectEndpoints({
  endpoints: (build) => ({
    slots: build.query<Slot[], SlotQuery>({
      query: (params) => ({ url: '/slots', params }),
      transformResponse: ({ items }: List<Slot>) => items,
      keepUnusedDataFor: 3600,
    }),
  }),
});

export const { useSlotsQuery } = slotsApi;

/** Fetches ahead of checkout, so that Review has a slot to show at once. */
export const warmSlots = (query: SlotQuery) => slotsApi.util.prefetch('slots', query, { ifOlderThan: 120 });

/** Drops a slot that the server has refused without waiting for the new list, which then follows. */
export const strikeSlot =
  ({ id, branchId, fulfilment }: Slot): AppThunk =>
  (dispatch) => {
    const query = { branchId, fulfilment };
    dispatch(
      slotsApi.util.updateQueryData('slots', query, (slots) => slots.filter((slot) => slot.id !== id)),
    );
    dispatch(slotsApi.util.prefetch('slots', query, { force: true }));
  };
