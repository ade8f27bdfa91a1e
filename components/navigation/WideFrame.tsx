import { useIsFocused, usePathname } from 'expo-router';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BasketPane } from '@/components/basket/BasketPane';
import { areas, colors, sizes } from '@/constants/theme';
import { Concealable } from './Concealable';
import { tabNamed } from './tabs';

interface Props {
  tabName?: string;
}

/** What a wide tablet draws over its tabs: the live basket, and one colour behind the whole status bar. */
export function WideFrame({ tabName }: Props) {
  const { top, right, bottom } = useSafeAreaInsets();
  const inView = useIsFocused();
  const { area, basketPane } = tabNamed(tabName);
  // These pages show the basket themselves, and a tap there should not redraw a second, hidden one.
  const shownInFront = /^\/(basket|promotions|search|usual-order|order\/.+)$/.test(usePathname());
  return (
    <>
      {basketPane && !shownInFront && (
        <Concealable
          inView={inView}
          style={[styles.dock, { width: sizes.pane + right, paddingRight: right }]}
        >
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
              <BasketPane />
            </View>
          </KeyboardAvoidingView>
        </Concealable>
      )}
      <View style={[styles.statusBar, { height: top, backgroundColor: areas[area].solid }]} />
    </>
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
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  fill: { flex: 1 },
});
