export const MAX_QUANTITY = 999;
export const MAX_BASKET_LINES = 500;
export const MAX_FAVOURITES = 1000;
export const MAX_SAVED_BASKETS = 10;
export const MAX_ADDRESSES = 50;
/** £100,000. A full basket at this price still adds up exactly in a double. */
export const MAX_PRICE_PENCE = 10_000_000;
