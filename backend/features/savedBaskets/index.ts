import type { Feature } from '../../context';

export const savedBasketsFeature: Feature = {};
