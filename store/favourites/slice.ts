import { storePart } from '../persist';

export const favouritesPart = storePart(() => null);
