import { storePart } from '../persist';

export const predictionPart = storePart(() => null);
