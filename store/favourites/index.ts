export { favouriteAll, moveFavourite, removeFavourite, toggleFavourite } from './edits';
export { selectFavourites, selectFavouritesStatus, selectIsFavourite } from './selectors';
export {
  addFavouritesToBasket,
  addUsualOrderToBasket,
  selectFavouriteLines,
  selectSheetLineCount,
  selectSheetQuantity,
  selectUsualLines,
  setSheetQuantity,
  type FavouriteLine,
  type SheetLine,
} from './sheets';
export type { SheetName } from './sheetsSlice';
