import type { Syncer } from '../types';

export const basketSyncer: Syncer = {};
