import type { Feature } from '../../context';

export { guardOperator } from './guard';
export { createOperatorKey, revokeOperatorKey } from './keys';

export const adminFeature: Feature = {};
