import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useLayout } from '@/hooks/useLayout';

/** Long enough for the tabs to have slid back into place. */
const WAIT_MS = 400;

/** Has the basket's page drawn while the tabs are in front, unless they show the basket already. */
export function useBasketAhead() {
  const { wide } = useLayout();
  useFocusEffect(
    useCallback(() => {
      if (wide) return;
      const timer = setTimeout(() => router.prefetch('/basket'), WAIT_MS);
      return () => clearTimeout(timer);
    }, [wide]),
  );
}
