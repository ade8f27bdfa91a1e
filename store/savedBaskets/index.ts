export {
  selectPlacedBaskets,
  selectProductIdsInBaskets,
  selectSavedBasket,
  selectSavedBaskets,
  selectSavedBasketsKnown,
  selectUnsentChange,
} from './selectors';
export {
  deleteSavedBasket,
  loadSavedBasket,
  overwriteSavedBasket,
  renameSavedBasket,
  saveBasketAs,
  setSavedQuantity,
} from './thunks';
