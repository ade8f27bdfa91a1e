import { useMemo, type RefObject } from 'react';
import type { TextInput, ViewProps } from 'react-native';

/**
 * Props for the view around a search result's controls. After a press the search field still has the
 * keyboard and its text is selected, so the next product is typed straight over the last.
 */
export function useTypeOver(field: RefObject<TextInput | null>, text: RefObject<string>): ViewProps {
  return useMemo(
    () => ({
      onTouchEnd: () => {
        if (field.current?.isFocused()) field.current.setSelection(0, text.current.length);
      },
    }),
    [field, text],
  );
}
