import { startTransition, useEffect, useState } from 'react';
import { selectCatalogueStatus } from '@/store/catalogue';
import { useAppSelector } from './useStore';

const PAUSE_MS = 200;

let lastTurn = Promise.resolve();

/**
 * True once a screen is needed, and from then on. Screens not needed yet take turns to be drawn, once the
 * range has loaded, in renders that give way to taps. That has each one ready before it is opened.
 */
export function useDrawnAhead(needed: boolean): boolean {
  const [drawn, setDrawn] = useState(needed);
  if (needed && !drawn) setDrawn(true);
  const waiting = useAppSelector((state) => !drawn && selectCatalogueStatus(state) !== 'loading');

  useEffect(() => {
    if (!waiting) return;
    let endTurn: () => void;
    const ended = new Promise<void>((resolve) => (endTurn = resolve));
    lastTurn = lastTurn.then(() => {
      setTimeout(() => startTransition(() => setDrawn(true)), PAUSE_MS);
      return ended;
    });
    return () => endTurn();
  }, [waiting]);

  return drawn;
}
