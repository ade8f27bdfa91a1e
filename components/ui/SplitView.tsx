import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { Box } from './elements';

interface Props {
  /** Always shown, and never remounted by rotation, so it keeps its scroll position and typed text. */
  children: ReactNode;
  /** Shown to the right on a wide tablet only. */
  aside: ReactNode;
  /** `detail` takes most of the width beside a list; `summary` is a narrow pane beside the main work. */
  kind?: 'detail' | 'summary';
}

export function SplitView({ children, aside, kind = 'detail' }: Props) {
  const { wide } = useLayout();
  return (
    <Box style={styles.split}>
      <Box style={wide && kind === 'detail' ? styles.list : styles.fill}>{children}</Box>
      {wide && <Box style={[styles.aside, kind === 'detail' ? styles.fill : styles.summary]}>{aside}</Box>}
    </Box>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { width: 400 },
  summary: { width: sizes.pane + 40, backgroundColor: colors.card },
  aside: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
