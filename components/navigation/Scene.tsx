import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { useDrawnAhead } from '@/hooks/useDrawnAhead';
import { Concealable } from './Concealable';

interface Props {
  /** How long a screen that has not been opened waits before it is drawn. */
  drawAfterMs?: number;
  children: ReactNode;
}

export function Scene({ drawAfterMs = 0, children }: Props) {
  const focused = useIsFocused();
  const drawn = useDrawnAhead(focused, drawAfterMs);
  return (
    <Concealable inView={focused} style={styles.scene}>
      {drawn && children}
    </Concealable>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, backgroundColor: colors.page },
});
