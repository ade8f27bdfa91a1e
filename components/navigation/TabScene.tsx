import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FloatingBasket } from '@/components/basket/FloatingBasket';
import { TabFrameContext } from '@/components/ui/surroundings';
import { sizes } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { Scene } from './Scene';
import { tabNamed } from './tabs';

interface Props {
  name: string;
  children: ReactNode;
}

/** Each tab reserves its own room for the basket pane, so that switching tabs never reflows a hidden list. */
export function TabScene({ name, children }: Props) {
  const { wide, width: windowWidth } = useLayout();
  const safeArea = useSafeAreaInsets();
  const pane = wide && tabNamed(name).basketPane;
  const insets = wide
    ? { ...safeArea, left: 0, right: pane ? 0 : safeArea.right }
    : { ...safeArea, bottom: 0 };
  const width =
    windowWidth - safeArea.left - safeArea.right - (wide ? sizes.rail : 0) - (pane ? sizes.pane : 0);
  return (
    <TabFrameContext value={{ insets, width, floating: pane ? null : <FloatingBasket /> }}>
      <View style={[styles.scene, pane && { marginRight: sizes.pane + safeArea.right }]}>
        <Scene>{children}</Scene>
      </View>
    </TabFrameContext>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
});
