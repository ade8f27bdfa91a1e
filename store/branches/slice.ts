import { storePart } from '../persist';

export const branchesPart = storePart(() => null);
