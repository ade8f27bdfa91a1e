import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

interface Props {
  main: ReactNode;
  other: ReactNode;
}

/** A main action over a lesser one. On a phone on its side they share a row, to leave room for the content. */
export function ActionPair({ main, other }: Props) {
  const { short } = useLayout();
  return (
    <View style={[styles.pair, short && styles.row]}>
      <View style={short && styles.half}>{main}</View>
      <View style={short && styles.half}>{other}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.sm },
  row: { flexDirection: 'row-reverse', alignItems: 'center' },
  half: { flex: 1 },
});
