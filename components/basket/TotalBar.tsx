import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/ui/elements';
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
    <Box style={short ? styles.sideBySide : styles.stacked}>
      <Box style={[styles.stacked, short && styles.half]}>{totals}</Box>
      <Box style={short && styles.half}>{children}</Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  half: { flex: 1 },
});
