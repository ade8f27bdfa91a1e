import { startTransition, useEffect, useState } from 'react';

/** True once needed, or else after a wait, in a render that gives way to taps. Then true for good. */
export function useDrawnAhead(needed: boolean, waitMs: number): boolean {
  const [drawn, setDrawn] = useState(needed);
  if (needed && !drawn) setDrawn(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDrawn(true)), waitMs);
    return () => clearTimeout(timer);
  }, [waitMs]);
  return drawn;
}
