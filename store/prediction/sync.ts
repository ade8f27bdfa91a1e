import type { Syncer } from '../types';

export const predictionSyncer: Syncer = {};
