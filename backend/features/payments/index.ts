import type { Feature } from '../../context';

export const paymentsFeature: Feature = {};
