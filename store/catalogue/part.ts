import { storePart } from '../persist';
import { catalogueSlice } from './slice';

export const cataloguePart = storePart(catalogueSlice.reducer, { shared: true });
