import type { MouseEvent, RefObject } from 'react';

export function useTypeOver(field: RefObject<HTMLInputElement | null>) {
  return {
    onMouseDown: (event: MouseEvent) => {
      if (event.target instanceof HTMLInputElement || document.activeElement !== field.current) return;
      // Otherwise the browser moves the focus to the button.
      event.preventDefault();
      field.current?.select();
    },
  };
}
