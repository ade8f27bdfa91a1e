import type { RootState } from '../types';

/** In order of name. */
export const selectBranches = (state: RootState) => state.branches.items;

export const selectBranchesLoaded = (state: RootState) => state.branches.loaded;
