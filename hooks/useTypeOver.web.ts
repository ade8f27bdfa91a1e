import { useMemo, type MouseEvent, type RefObject } from 'react';

export function useTypeOver(field: RefObject<HTMLInputElement | null>) {
  return useMemo(
    () => ({
      onMouseDown: (event: MouseEvent) => {
        if (event.target instanceof HTMLInputElement || document.activeElement !== field.current) return;
        // Otherwise the browser moves the focus to the button.
        event.preventDefault();
        field.current?.select();
      },
    }),
    [field],
  );
}
