import type { Syncer } from '../types';

export const checkoutSyncer: Syncer = {};
