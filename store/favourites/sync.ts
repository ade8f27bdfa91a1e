import type { Syncer } from '../types';

export const favouritesSyncer: Syncer = {};
