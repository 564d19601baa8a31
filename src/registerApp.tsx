import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Adapters } from '@/adapters';
import { App } from '@/App';

/** What every entry point calls, with its own adapters. */
export const registerApp = (adapters: Adapters) => {
  void preventAutoHideAsync();
  registerRootComponent(() => <App adapters={adapters} />);
};
