import { storePart } from '../persist';

export const savedBasketsPart = storePart(() => null);
