import Ionicons from '@expo/vector-icons/Ionicons';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { Words } from './elements';
import { ink } from './ink';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

const square = weakMapMemoize((size: number) => ({ fontSize: size, lineHeight: size, width: size }));

/** One bare glyph. The root layout loads the font once, which spares each icon the library's loading state. */
export function Icon({ name, size = 20, color = colors.text }: Props) {
  return (
    <Words aria-hidden allowFontScaling={false} style={[styles.glyph, square(size), ink[color]]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Words>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), textAlign: 'center', userSelect: 'none', flexShrink: 0 },
});
// The sizes on every row, registered so that a browser gives them classes.
StyleSheet.create({ small: square(20), large: square(24) });
