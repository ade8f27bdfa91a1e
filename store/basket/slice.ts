import { storePart } from '../persist';

export const basketPart = storePart(() => null);
