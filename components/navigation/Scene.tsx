import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { Concealable } from './Concealable';

interface Props {
  children: ReactNode;
}

export function Scene({ children }: Props) {
  return (
    <Concealable inView={useIsFocused()} style={styles.scene}>
      {children}
    </Concealable>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, backgroundColor: colors.page },
});
