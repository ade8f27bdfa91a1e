import type { Feature } from '../../context';

export const basketFeature: Feature = {};
