// What rows are made of. These are React Native's own parts; a browser has lighter twins.
import { Image } from 'expo-image';
import type { ComponentType } from 'react';
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';
import { colors } from '@/constants/theme';
import type { BoxProps, FieldProps, PictureProps, TargetProps, WordsProps } from './props';

export const Box: ComponentType<BoxProps> = View;

export const Words: ComponentType<WordsProps> = Text;

export function Target({ style, ...pressable }: TargetProps) {
  return <Pressable {...pressable} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

export function Field(field: FieldProps) {
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      placeholderTextColor={colors.textSecondary}
      {...field}
    />
  );
}

export function Picture({ url, ...image }: PictureProps) {
  return <Image {...image} source={url} recyclingKey={url} contentFit="contain" accessibilityLabel="" />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
