import { createSlice, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import type { Category, Promotion, PublishedProduct, PublishedRow } from '@/domain/wire/catalogue';
import { customerForgotten } from '../persist';
import { emptyShelves, shelve, type Shelf } from './shelves';

export interface ProductDetail extends Pick<
  PublishedProduct,
  'id' | 'version' | 'ingredients' | 'gtin' | 'nutrients'
> {
  viewedAt?: number;
}

export interface CatalogueState {
  shelves: readonly Shelf[];
  /** For the customer's own and recently viewed products only. */
  details: Record<string, ProductDetail>;
  /** Where the changes feed goes on from. */
  cursor?: string;
  /** The server's revision when categories and promotions were last read. */
  revision?: string;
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
  details: {},
  categories: [],
  promotions: [],
  pricedAt: 0,
  complete: false,
  failed: false,
};

/** Reading through a draft would wrap every row in a proxy. */
const undrafted = (state: Draft<CatalogueState>): CatalogueState => original(state) ?? state;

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
      state.details = {};
      state.complete = false;
    },
    feedAdvanced(state, { payload }: PayloadAction<{ cursor?: string; complete: boolean }>) {
      state.cursor = payload.cursor;
      state.complete = payload.complete;
      state.failed = false;
    },
    revisionRead(state, { payload }: PayloadAction<string>) {
      state.revision = payload;
    },
    detailsReceived(state, { payload }: PayloadAction<ProductDetail[]>) {
      const details = { ...undrafted(state).details };
      for (const detail of payload) {
        const held = details[detail.id];
        const { id, version, ingredients, gtin, nutrients } =
          held && held.version > detail.version ? held : detail;
        details[id] = {
          id,
          version,
          ingredients,
          gtin,
          nutrients,
          viewedAt: held?.viewedAt ?? detail.viewedAt,
        };
      }
      state.details = Object.freeze(details);
    },
    productViewed(state, { payload }: PayloadAction<{ id: string; at: number }>) {
      const detail = state.details[payload.id];
      if (detail) detail.viewedAt = payload.at;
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
  extraReducers: (builder) =>
    builder.addCase(customerForgotten, (state) => {
      state.details = {};
    }),
});

export const {
  productsReceived,
  productsChanged,
  rangeDropped,
  feedAdvanced,
  revisionRead,
  detailsReceived,
  productViewed,
  refreshEnded,
  categoriesReceived,
  promotionsReceived,
  repriced,
} = catalogueSlice.actions;
