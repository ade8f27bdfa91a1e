export {
  selectCatalogueStatus,
  selectCategories,
  selectLivePromotions,
  selectPrice,
  selectPriceLookup,
  selectProduct,
  selectProductLookup,
  type Price,
} from './selectors';
export { productsReceived, promotionsReceived } from './slice';
