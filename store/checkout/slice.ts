import { storePart } from '../persist';

export const checkoutPart = storePart(() => null);
