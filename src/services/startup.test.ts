import { createFakeAdapters } from '@test/fakeServices';

import { usePreferences } from '@/store/preferences';
import { useSessionStore } from '@/store/session';

import { startServices } from './startup';

jest.mock('expo-font', () => ({ loadAsync: jest.fn() }));

const createAdapters = () => {
  const adapters = createFakeAdapters({
    connectivity: { subscribe: jest.fn() },
    deepLinks: { subscribe: jest.fn() },
  });
  adapters.secureStore.getItem.mockResolvedValue(null);
  return adapters;
};

test('a token that cannot be decrypted starts the app signed out', async () => {
  useSessionStore.setState({ userId: 'user' });
  const adapters = createAdapters();
  adapters.secureStore.getItem.mockRejectedValue(new Error('could not decrypt the value'));

  await startServices(adapters);

  expect(useSessionStore.getState().userId).toBeNull();
});

test('a change of theme reaches the system', async () => {
  const adapters = createAdapters();
  await startServices(adapters);

  usePreferences.setState({ theme: 'dark' });

  expect(adapters.system.setTheme).toHaveBeenLastCalledWith('dark');
});
