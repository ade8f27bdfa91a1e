export { commonStarts } from './commonStarts';
export { filterByText, highlightRanges, matchesText } from './matchText';
export { ProductIndex } from './ProductIndex';
export { isSearchable, MAX_QUERY_LENGTH, skuStartsWith } from './words';
