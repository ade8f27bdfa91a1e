import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, spacing } from '@/constants/theme';

interface Props extends ViewProps {
  /** No padding or gaps, for rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ flush, style, ...view }: Props) {
  return <View {...view} style={[styles.card, flush ? styles.flush : styles.padded, style]} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.sm },
  flush: { overflow: 'hidden' },
});
