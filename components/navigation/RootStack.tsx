import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { OrderWatch } from './OrderWatch';
import { Scene } from './Scene';
import { useSessionGuard } from './useSessionGuard';

export function RootStack() {
  const ready = useSessionGuard() === 'ready';
  const reducedMotion = useReducedMotion();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: reducedMotion ? 'none' : 'default',
          // Otherwise the web gives a covered screen `display: none`; see Concealable.
          presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
        }}
        screenLayout={({ route, children }) => (
          <Scene>{(ready || route.name.startsWith('(auth)')) && children}</Scene>
        )}
      />
      {ready && <OrderWatch />}
    </>
  );
}
