import { createSelector } from '@reduxjs/toolkit';
import { commonStarts, highlightRanges } from '@/domain/search';
import { nextTask } from '../nextTask';
import { selectOwnProductIds } from '../prediction';
import type { AppThunk, RootState } from '../types';
import { FIRST_PAGE, recallProducts } from './finding';
import { sameItems } from './sameItems';
import { selectShelves } from './selectors';

const STARTS_SEARCHED = 40;
/** A slip and two words, so that no keystroke pays for compiling the code that deals with those. */
const PRACTICE_QUERIES = ['tomatos', 'olive oi'];

// Products are shelved at random, so one shelf is a fair sample of the range.
const selectQueries = createSelector([(state: RootState) => selectShelves(state)[0]], (sample = {}) => [
  ...PRACTICE_QUERIES,
  ...commonStarts(Object.values(sample)).slice(0, STARTS_SEARCHED),
]);

let rankedFor: unknown[] = [];

/** Two characters can match thousands of products, so the commonest pairs are ranked while nobody is waiting. */
export const searchAhead: AppThunk<Promise<void>> = async (_dispatch, getState) => {
  const inputs = [selectShelves(getState()), selectOwnProductIds(getState())];
  if (sameItems(rankedFor, inputs)) return;
  rankedFor = inputs;
  for (const query of selectQueries(getState())) {
    await nextTask();
    const state = getState();
    const found = recallProducts(
      selectShelves(state),
      selectOwnProductIds(state),
      undefined,
      FIRST_PAGE,
      query,
    );
    highlightRanges(found.products[0]?.name ?? '', query);
  }
};
