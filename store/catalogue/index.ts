export {
  selectCatalogueStatus,
  selectCategories,
  selectLivePromotions,
  selectPrice,
  selectPriceLookup,
  selectProduct,
  selectProductDetail,
  selectProductLookup,
} from './selectors';
export { fetchSuggestions, refreshCatalogue, viewProduct } from './thunks';
export { productsReceived, promotionsReceived } from './slice';
