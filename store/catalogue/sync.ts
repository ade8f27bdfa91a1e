import type { Syncer } from '../types';

export const catalogueSyncer: Syncer = {};
