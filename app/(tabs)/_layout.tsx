import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { PaneDock } from '@/components/navigation/PaneDock';
import { TabBar } from '@/components/navigation/TabBar';
import { hasBasketPane, TABS } from '@/components/navigation/tabs';
import { TabScene } from '@/components/navigation/TabScene';
import { useLayout } from '@/hooks/useLayout';

export default function TabLayout() {
  const { wide } = useLayout();
  return (
    <Tabs
      backBehavior="history"
      detachInactiveScreens={Platform.OS !== 'web'}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      tabBar={(bar) => <TabBar {...bar} />}
      screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
      layout={({ state, children }) => (
        <>
          {children}
          {wide && hasBasketPane(state.routes[state.index]?.name) && <PaneDock />}
        </>
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
