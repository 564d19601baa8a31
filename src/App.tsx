import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ServicesContext } from '@/hooks/app/useServices';
import { SessionScope } from '@/navigation/SessionScope';
import { startServices, type Services } from '@/services/startup';
import { usePreferences } from '@/store/preferences';
import { darkPalette, lightPalette, PaletteContext } from '@/theme';

export const App = ({ adapters }: { adapters: Adapters }) => {
  const [services, setServices] = useState<Services>();
  const theme = usePreferences(preferences => preferences.theme);
  const systemTheme = useColorScheme();
  const palette =
    (theme === 'system' ? systemTheme : theme) === 'dark' ? darkPalette : lightPalette;

  useEffect(() => {
    void startServices(adapters).then(setServices).finally(hideSplashScreen);
  }, [adapters]);

  if (!services) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaletteContext value={palette}>
            <ServicesContext value={services}>
              <ErrorBoundary onError={adapters.crashReporter.recordError}>
                <SessionScope />
              </ErrorBoundary>
            </ServicesContext>
          </PaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
