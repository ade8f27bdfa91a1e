import type { Feature } from '../../context';

export const favouritesFeature: Feature = {};
