import { getBranches } from '@/services/api/branches';
import { sameJson } from '../sameJson';
import type { Syncer } from '../types';
import { branchesReceived } from './slice';

export const branchesSyncer: Syncer = {
  async pull(dispatch, getState, { http }) {
    const items = await getBranches(http);
    const { branches } = getState();
    if (!branches.loaded || !sameJson(items, branches.items)) dispatch(branchesReceived(items));
  },
};
