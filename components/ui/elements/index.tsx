// What rows are made of. These are React Native's own parts; a browser has lighter twins.
import { Image } from 'expo-image';
import type { ComponentType } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { BoxProps, PictureProps, TargetProps, WordsProps } from './props';

export const Box: ComponentType<BoxProps> = View;

export const Words: ComponentType<WordsProps> = Text;

export function Target({ style, ...pressable }: TargetProps) {
  return <Pressable {...pressable} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

export function Picture({ url, ...image }: PictureProps) {
  return <Image {...image} source={url} recyclingKey={url} contentFit="contain" accessibilityLabel="" />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
