import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { z } from 'zod';

import { ConfirmationHost, ToastHost } from '@/components/ui';
import { MembershipContext } from '@/hooks/app/useMembership';
import { ServicesContext } from '@/hooks/app/useServices';
import { initialiseI18n } from '@/i18n';
import { createQueryClient } from '@/services/api/queryClient';
import { useFeedbackStore } from '@/store/feedback';
import { useSessionStore } from '@/store/session';
import { translateValidationIssue } from '@/utils/validation';

import { installFakeApi } from './fakeApi';
import { createFakeAdapters, createFakeRealtime } from './fakeServices';
import { currentPerson, school } from './fixtures/organisations';

const Stack = createNativeStackNavigator();

configure({ asyncUtilTimeout: 20_000 });

/** Mounts `Screen` in English, inside the app's providers, against the fake API. */
export const renderScreen = async (Screen, options = {}) => {
  const { params, routes = {}, adapters = createFakeAdapters() } = options;
  const organisation = { ...school, ...options.organisation };
  const userId = currentPerson.id;
  const realtime = options.realtime ?? createFakeRealtime();
  const calls = installFakeApi(routes);
  const queryClient = createQueryClient();
  // Garbage-collection timers would keep Jest from exiting.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  await initialiseI18n('en');
  z.config({ customError: translateValidationIssue });
  useFeedbackStore.setState({ toast: null, confirmation: null });
  useSessionStore.setState({
    token: 'token',
    userId,
    orgId: organisation.id,
    organisations: [organisation],
  });

  render(
    <GestureHandlerRootView>
      <ServicesContext value={{ adapters, realtime }}>
        <QueryClientProvider client={queryClient}>
          <MembershipContext value={{ userId, organisation }}>
            <NavigationContainer>
              <BottomSheetModalProvider>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Subject" component={Screen} initialParams={params} />
                </Stack.Navigator>
              </BottomSheetModalProvider>
              <ToastHost />
              <ConfirmationHost />
            </NavigationContainer>
          </MembershipContext>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
  // Effects that await an adapter update their state before the test's first line.
  await act(async () => undefined);
  return { calls, adapters, realtime, queryClient };
};
