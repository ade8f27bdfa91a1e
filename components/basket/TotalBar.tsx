import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

interface Props {
  totals: ReactNode;
  /** The action that the total leads to. */
  children: ReactNode;
}

/** Totals above their action, or beside it on a phone held sideways. */
export function TotalBar({ totals, children }: Props) {
  const { short } = useLayout();
  return (
    <View style={short ? styles.sideBySide : styles.stacked}>
      <View style={[styles.stacked, short && styles.half]}>{totals}</View>
      <View style={short && styles.half}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  half: { flex: 1 },
});
