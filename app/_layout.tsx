import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppProviders } from '@/components/AppProviders';
import { Rehearsal } from '@/components/navigation/Rehearsal';
import { RootStack } from '@/components/navigation/RootStack';
import { SaveAsLayer } from '@/components/SaveAsLayer';
import { NoticeLayer } from '@/components/ui/NoticeLayer';
import { useAppFonts } from '@/hooks/useAppFonts';
import { keepAppShell } from '@/services/device/appShell';
import { startSyncing } from '@/store';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

// A link straight to a product or an order still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const fontsSettled = useAppFonts();
  useEffect(keepAppShell, []);
  useEffect(() => {
    if (fontsSettled) void startSyncing();
  }, [fontsSettled]);
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      {Platform.OS === 'web' && <Rehearsal />}
      <AppProviders>
        <NoticeLayer>
          <SaveAsLayer>{fontsSettled && <RootStack />}</SaveAsLayer>
        </NoticeLayer>
      </AppProviders>
    </GestureHandlerRootView>
  );
}
