import type { Feature } from '../../context';

export const ordersFeature: Feature = {};
