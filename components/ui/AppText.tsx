import { StyleSheet } from 'react-native';
import { fonts, typography } from '@/constants/theme';
import { Words } from './elements';
import type { WordsProps } from './elements/props';
import { ink } from './ink';

interface Props extends WordsProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fonts;
  /** A colour from the theme. */
  color?: string;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', weight, color, align, style, ...text }: Props) {
  return (
    <Words
      maxFontSizeMultiplier={2}
      {...text}
      style={[variants[variant], weight && styles[weight], align && styles[align], ink[color ?? ''], style]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  regular: { fontFamily: fonts.regular },
  semibold: { fontFamily: fonts.semibold },
  bold: { fontFamily: fonts.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
