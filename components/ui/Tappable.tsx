import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { sizes } from '@/constants/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name, where the text inside does not say enough. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

// React Native for Web leaves these keys to the browser, which acts on them only for its own elements.
const UNHANDLED_KEYS: Record<string, string> = {
  link: 'Enter',
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
};

function pressWithKey(event: KeyboardEvent) {
  const control = event.currentTarget as HTMLElement;
  if (event.key !== UNHANDLED_KEYS[control.getAttribute('role') ?? ''] || event.repeat) return;
  event.preventDefault();
  control.click();
}

const keyboard = Platform.OS === 'web' ? { onKeyDown: pressWithKey } : undefined;

/** Anything that can be pressed: it has a role, is big enough for a thumb, and dims under one. */
export function Tappable({ label, style, ...pressable }: TappableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...keyboard}
      {...pressable}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: 0.6 },
});
