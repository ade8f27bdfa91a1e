export { highlightRanges, matchesText } from './matchText';
export { ProductIndex, type Found } from './ProductIndex';
export { isSearchable, MAX_QUERY_LENGTH, wordsOf } from './words';
