import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';
import { shallowEqual } from 'react-redux';
import { SUGGESTIONS_SHOWN } from '@/domain/prediction/suggestions';
import { selectBasketKnown, selectBasketProductIds } from '@/store/basket';
import { selectSuggestedIds } from '@/store/prediction';
import { useAppSelector } from './useStore';

/**
 * The best suggestions that were not in the basket when the screen came into view. One that is added now
 * stays until the next visit, so that its tile does not vanish from under the finger.
 */
export function useSuggestions(): string[] {
  const focused = useDeferredValue(useIsFocused());
  const { leftOut } = useAppSelector(
    (state) => ({ visiting: focused && selectBasketKnown(state), leftOut: selectBasketProductIds(state) }),
    (kept, latest) =>
      kept.visiting === latest.visiting && (latest.visiting || kept.leftOut === latest.leftOut),
  );
  const candidates = useAppSelector(
    (state) => selectSuggestedIds(state).slice(0, leftOut.length + SUGGESTIONS_SHOWN),
    shallowEqual,
  );
  return candidates.filter((id) => !leftOut.includes(id)).slice(0, SUGGESTIONS_SHOWN);
}
