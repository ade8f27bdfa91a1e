import type { Feature } from '../../context';

export const peersFeature: Feature = {};
