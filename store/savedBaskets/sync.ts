import type { Syncer } from '../types';

export const savedBasketsSyncer: Syncer = {};
