export {
  selectPlacedBaskets,
  selectProductIdsInBaskets,
  selectSavedBasket,
  selectSavedBaskets,
  selectSavedBasketsKnown,
  selectSavedQuantity,
  selectUnsentChange,
} from './selectors';
export {
  deleteSavedBasket,
  loadSavedBasket,
  overwriteSavedBasket,
  renameSavedBasket,
  saveBasketAs,
  setSavedQuantity,
  updateFromBasket,
  type LoadMode,
} from './thunks';
