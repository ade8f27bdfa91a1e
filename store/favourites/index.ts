export { favouriteAll, moveFavourite, removeFavourite, toggleFavourite } from './edits';
export { selectFavourites, selectFavouritesStatus, selectIsFavourite } from './selectors';
