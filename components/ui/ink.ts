import { StyleSheet } from 'react-native';
import { colors, tones } from '@/constants/theme';

const palette = [colors, ...Object.values(tones)].flatMap((set): string[] => Object.values(set));

/** A ready-made text style for each of the theme's colours, which draws faster than one made on the spot. */
export const ink = StyleSheet.create(Object.fromEntries(palette.map((color) => [color, { color }])));
