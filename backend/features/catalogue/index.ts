import type { Feature } from '../../context';

export const catalogueFeature: Feature = {};
