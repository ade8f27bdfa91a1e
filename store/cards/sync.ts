import type { Syncer } from '../types';

export const cardsSyncer: Syncer = {};
