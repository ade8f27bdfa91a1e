import type { Syncer } from '../types';

export const branchesSyncer: Syncer = {};
