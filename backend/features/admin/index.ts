import type { Feature, Routes } from '../../context';
import { unauthorised } from '../../errors';

export const adminFeature: Feature = {};

export const guardOperator: Routes = (api) => api.addHook('onRequest', () => Promise.reject(unauthorised()));
