import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useState } from 'react';

import { RecordingIndicator } from '@/components/checkIn/RecordingIndicator';
import { ConfirmationHost, ToastHost } from '@/components/ui';
import { useRealtimeSession } from '@/hooks/app/useRealtimeSession';
import type { RootStackParamList } from '@/routes';
import { usePalette } from '@/theme';

import type { SessionStage } from './definitions';
import { DOMAINS } from './domains';
import { MainTabs } from './MainTabs';
import { listScreens } from './routeTable';
import { usePendingLinkHandler } from './usePendingLinkHandler';

const Stack = createNativeStackNavigator<RootStackParamList>();

const INITIAL_ROUTES = {
  signedOut: 'SignIn',
  noOrganisation: 'FirstOrganisation',
  waiting: 'Tabs',
  active: 'Tabs',
} as const;

/** The same screen with other parameters is another entry, so it never shows the last one's state. */
const getRouteId = ({ params }: { params?: object }) =>
  JSON.stringify(
    Object.entries(params ?? {})
      .filter(([name]) => name.endsWith('Id'))
      .sort()
  );

export const RootNavigator = ({ stage }: { stage: SessionStage }) => {
  const palette = usePalette();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const initialRouteName = INITIAL_ROUTES[stage];
  const Frame = stage === 'active' ? RecordingIndicator : Fragment;
  const colors = { ...DefaultTheme.colors, background: palette.background };

  useRealtimeSession();
  usePendingLinkHandler(navigationRef, isReady, stage);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, dark: palette.isDark, colors }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Frame>
        <BottomSheetModalProvider>
          <Stack.Navigator
            initialRouteName={initialRouteName}
            screenOptions={{ headerShown: false }}
          >
            {initialRouteName === 'Tabs' && <Stack.Screen name="Tabs" component={MainTabs} />}
            {listScreens(stage).map(({ name, getComponent, options }) => (
              <Stack.Screen
                key={name}
                name={name}
                getComponent={getComponent}
                options={options}
                getId={getRouteId}
              />
            ))}
          </Stack.Navigator>
        </BottomSheetModalProvider>
        {stage === 'active' &&
          DOMAINS.map(({ Overlay }, index) => Overlay && <Overlay key={index} />)}
        <ToastHost />
      </Frame>
      <ConfirmationHost />
    </NavigationContainer>
  );
};
