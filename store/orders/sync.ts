import type { Syncer } from '../types';

export const ordersSyncer: Syncer = {};
