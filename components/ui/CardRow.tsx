import { StyleSheet } from 'react-native';
import { colors, radius } from '@/constants/theme';
import { Box } from './elements';
import type { BoxProps } from './elements/props';

interface Props extends BoxProps {
  first: boolean;
  last: boolean;
}

/** One slice of a card, for a recycled list whose rows have no common parent. */
export function CardRow({ first, last, style, ...view }: Props) {
  return (
    <Box
      {...view}
      style={[
        styles.row,
        first && styles.first,
        last && styles.last,
        (first || last) && styles.rounded,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  rounded: { overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
