export {
  selectCatalogueStatus,
  selectCategories,
  selectLivePromotions,
  selectPrice,
  selectPriceLookup,
  selectProduct,
  selectProductDetail,
  selectProductLookup,
  type Price,
} from './selectors';
export { fetchSuggestions, refreshCatalogue, viewProduct } from './thunks';
export { productsReceived, promotionsReceived } from './slice';
