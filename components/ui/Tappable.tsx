import type { ReactNode, Ref } from 'react';
import {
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

/** Anything that can be pressed: it has a role, is big enough for a thumb, and dims under one. */
export function Tappable({ label, style, ...pressable }: TappableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressable}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: 0.6 },
});
