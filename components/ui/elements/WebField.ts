'use no memo';
import { createElement, type ChangeEvent, type FocusEvent, type KeyboardEvent } from 'react';
import { StyleSheet, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { colors } from '@/constants/theme';
import type { FieldProps } from './props';
import { webStyle } from './webStyle';

const selectAll = ({ target }: FocusEvent<HTMLInputElement>) => target.select();

export function Field({
  style,
  onChangeText,
  onKeyPress,
  onSubmitEditing,
  submitBehavior,
  selectTextOnFocus,
  allowFontScaling: _scaling,
  maxFontSizeMultiplier: _multiplier,
  ...field
}: FieldProps) {
  return createElement('input', {
    autoComplete: 'off',
    autoCorrect: 'off',
    spellCheck: false,
    ...field,
    ...webStyle('field', [styles.field, style]),
    onFocus: selectTextOnFocus ? selectAll : undefined,
    onChange: ({ target }: ChangeEvent<HTMLInputElement>) => onChangeText(target.value),
    onKeyDown(event: KeyboardEvent<HTMLInputElement> & TextInputKeyPressEvent) {
      onKeyPress?.(event);
      if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
      // Otherwise the key would also press a button that has just been given the focus.
      event.preventDefault();
      onSubmitEditing?.();
      if (submitBehavior !== 'submit') event.currentTarget.blur();
    },
  });
}

const styles = StyleSheet.create({
  field: { placeholderTextColor: colors.textSecondary } as TextStyle,
});
