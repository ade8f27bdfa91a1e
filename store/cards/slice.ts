import { storePart } from '../persist';

export const cardsPart = storePart(() => null);
