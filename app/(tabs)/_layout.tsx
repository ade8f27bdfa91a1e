import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { TabBar } from '@/components/navigation/TabBar';
import { TABS } from '@/components/navigation/tabs';
import { TabScene } from '@/components/navigation/TabScene';
import { useBasketAhead } from '@/components/navigation/useBasketAhead';
import { WideFrame } from '@/components/navigation/WideFrame';
import { useLayout } from '@/hooks/useLayout';

export default function TabLayout() {
  const { wide } = useLayout();
  useBasketAhead();
  return (
    <Tabs
      backBehavior="history"
      detachInactiveScreens={Platform.OS !== 'web'}
      screenOptions={{ headerShown: false, lazy: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      tabBar={(bar) => <TabBar {...bar} />}
      screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
      layout={({ state, children }) => (
        <>
          {children}
          {wide && <WideFrame tabName={state.routes[state.index]?.name} />}
        </>
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
