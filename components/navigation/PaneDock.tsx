import { useIsFocused } from 'expo-router';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BasketPane } from '@/components/basket/BasketPane';
import { colors, sizes } from '@/constants/theme';
import { Concealable } from './Concealable';

/** The live basket, down the right-hand side of a wide tablet. */
export function PaneDock() {
  const { top, right, bottom } = useSafeAreaInsets();
  return (
    <Concealable
      inView={useIsFocused()}
      style={[
        styles.dock,
        { width: sizes.pane + right, paddingTop: top, paddingRight: right, paddingBottom: bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <BasketPane />
      </KeyboardAvoidingView>
    </Concealable>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
});
