import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useLayout } from '@/hooks/useLayout';
import { DRAW_AHEAD_MS } from './tabs';

/** Has the basket's page drawn while the tabs are in front, unless they show the basket already. */
export function useBasketAhead() {
  const { wide } = useLayout();
  useFocusEffect(
    useCallback(() => {
      if (wide) return;
      const timer = setTimeout(() => router.prefetch('/basket'), DRAW_AHEAD_MS);
      return () => clearTimeout(timer);
    }, [wide]),
  );
}
