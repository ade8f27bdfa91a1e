import { storePart } from '../persist';

export const ordersPart = storePart(() => null);
