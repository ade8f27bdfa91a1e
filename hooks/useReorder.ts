import { router } from 'expo-router';
import { useStore } from 'react-redux';
import type { ProductQuantity } from '@/domain/wire/common';
import { addAllToBasket } from '@/store/basket';
import type { LaggingStore } from '@/store/laggingStore';
import { useAppDispatch } from './useStore';

/** Adds an order's lines and opens the basket, without first redrawing the screen that is being left. */
export function useReorder() {
  const dispatch = useAppDispatch();
  const store: Partial<LaggingStore> = useStore();
  return (lines: readonly ProductQuantity[]) => {
    store.lagOnce?.();
    dispatch(addAllToBasket(lines));
    router.navigate('/basket');
  };
}
