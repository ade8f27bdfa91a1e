import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { useDrawnAhead } from '@/hooks/useDrawnAhead';
import { Concealable } from './Concealable';

interface Props {
  children: ReactNode;
}

export function Scene({ children }: Props) {
  const focused = useIsFocused();
  const drawn = useDrawnAhead(focused);
  return (
    <Concealable inView={focused} style={styles.scene}>
      {drawn && children}
    </Concealable>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, backgroundColor: colors.page },
});
