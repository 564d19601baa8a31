import {
  CommonActions,
  getStateFromPath,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootStackParamList } from '@/routes';
import { usePendingLink } from '@/store/pendingLink';
import { selectOrganisation, useSessionStore } from '@/store/session';

import type { SessionStage } from './definitions';
import { listScreens, listTabs } from './routeTable';

const findRoute = (path: string, routes: { name: string; path?: string }[]) => {
  const screens = Object.fromEntries(
    routes.flatMap(route => (route.path ? [[route.name, route.path]] : []))
  );
  const route = getStateFromPath(path, { screens })?.routes[0];
  return route && route.name in screens ? route : undefined;
};

/** Opens the path of `openPath`. A path whose screen needs a later stage waits for that stage. */
export const usePendingLinkHandler = (
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
  stage: SessionStage
) => {
  const path = usePendingLink(state => state.path);

  useEffect(() => {
    if (!path || !isReady) return;
    const tab = findRoute(path, listTabs(stage, selectOrganisation(useSessionStore.getState())));
    const screen = findRoute(path, listScreens(stage));
    if (tab) {
      navigation.dispatch(CommonActions.navigate('Tabs', { screen: tab.name }, { pop: true }));
    } else if (screen) {
      navigation.dispatch(CommonActions.navigate(screen.name, screen.params));
    }
    if (tab || screen || stage === 'active') usePendingLink.setState({ path: null });
  }, [isReady, navigation, path, stage]);
};
