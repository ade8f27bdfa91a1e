import { useEffect, useEffectEvent } from 'react';

/** Runs once the screen has shown the first render, and each in which `watched` changed, unless it has changed again. */
export function useAfterPaint(run: () => void, watched?: unknown) {
  const runLatest = useEffectEvent(run);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => runLatest())));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [watched]);
}
