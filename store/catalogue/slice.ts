import { createSlice, isDraft, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Category, Promotion, PublishedRow } from '@/domain/wire/catalogue';
import { emptyShelves, shelve, type Shelf } from './shelves';

export interface CatalogueState {
  shelves: readonly Shelf[];
  categories: Category[];
  /** Live and upcoming, so that they start and end on time offline. */
  promotions: Promotion[];
  /** The server time that prices are worked out for. It moves only when a promotion starts or ends. */
  pricedAt: number;
  /** The whole range is on the shelves. */
  complete: boolean;
  /** The last attempt to fetch changes failed. */
  failed: boolean;
}

const initialState: CatalogueState = {
  shelves: emptyShelves(),
  categories: [],
  promotions: [],
  pricedAt: 0,
  complete: false,
  failed: false,
};

const undrafted = (state: CatalogueState) => (isDraft(state) ? original(state) : undefined) ?? state;

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    /** Rows from storage or from a look-up, which may be older than those held. */
    productsReceived(state, { payload }: PayloadAction<PublishedRow[]>) {
      state.shelves = shelve(
        undrafted(state).shelves,
        payload,
        (held, row) => row.version > held.version,
      ) as Shelf[];
    },
    /** Rows from the changes feed, which is right even where a restored database has gone back in time. */
    productsChanged(state, { payload }: PayloadAction<PublishedRow[]>) {
      state.shelves = shelve(
        undrafted(state).shelves,
        payload,
        (held, row) => row.version !== held.version,
      ) as Shelf[];
    },
    rangeDropped(state) {
      state.shelves = emptyShelves();
      state.complete = false;
    },
    rangeCompleted(state) {
      state.complete = true;
    },
    refreshEnded(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.failed = payload.failed;
    },
    categoriesReceived(state, { payload }: PayloadAction<Category[]>) {
      state.categories = payload;
    },
    promotionsReceived(state, { payload }: PayloadAction<{ promotions: Promotion[]; now: number }>) {
      state.promotions = payload.promotions;
      state.pricedAt = payload.now;
    },
    repriced(state, { payload }: PayloadAction<number>) {
      state.pricedAt = payload;
    },
  },
});

export const {
  productsReceived,
  productsChanged,
  rangeDropped,
  rangeCompleted,
  refreshEnded,
  categoriesReceived,
  promotionsReceived,
  repriced,
} = catalogueSlice.actions;
