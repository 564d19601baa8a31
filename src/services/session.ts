import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';

import type { Adapters } from '@/adapters';
import { setOrganisations, SIGNED_OUT, useSessionStore } from '@/store/session';

import {
  listOrganisations,
  renewSession,
  signOut,
  unregisterPushToken,
} from './api/generated/sdk.gen';
import type { JoinedOrganisation, SessionGrant } from './api/generated/types.gen';
import { eraseUserKeys, getUserDirectory } from './userStorage';

const TOKEN_KEY = 'accessToken';
const DEVICE_ID_KEY = 'deviceId';

/** For calls that the app works without. `handleApiFailure` has already seen the error. */
export const ignoreFailure = () => undefined;

/** Identifies this installation, so that someone else's wrong passwords do not lock it out. */
export const getDeviceId = async () => {
  const deviceId = (await AsyncStorage.getItem(DEVICE_ID_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
};

export const refreshOrganisations = async () => {
  const { token } = useSessionStore.getState();
  const response = await listOrganisations().catch(ignoreFailure);
  if (response && useSessionStore.getState().token === token) setOrganisations(response.data);
};

/** Applies the server's reply to a change of one organisation. */
export const replaceOrganisation = (changed: JoinedOrganisation) => {
  const { organisations } = useSessionStore.getState();
  setOrganisations(organisations.map(other => (other.id === changed.id ? changed : other)));
};

export const restoreSession = async (adapters: Adapters) => {
  const [token] = await Promise.all([
    // Android's keystore can fail to decrypt. Signing in again replaces the token.
    adapters.secureStore.getItem(TOKEN_KEY).catch(adapters.crashReporter.recordError),
    useSessionStore.persist.rehydrate(),
  ]);
  // The iOS keychain outlives an uninstall, so a token counts only together with its user.
  if (!token || !useSessionStore.getState().userId) return useSessionStore.setState(SIGNED_OUT);
  useSessionStore.setState({ token });
  renewSession().catch(ignoreFailure);
  void refreshOrganisations();
};

export const startSession = async (adapters: Adapters, { accessToken, userId }: SessionGrant) => {
  const { data: organisations } = await listOrganisations({ auth: accessToken });
  await adapters.secureStore.setItem(TOKEN_KEY, accessToken);
  const orgId = organisations[0]?.id ?? null;
  useSessionStore.setState({ token: accessToken, userId, organisations, orgId });
};

/** Returns to Sign in. The user's unsent work stays, and waits for the same user. */
export const expireSession = async (adapters: Adapters) => {
  useSessionStore.setState(SIGNED_OUT);
  await adapters.secureStore.deleteItem(TOKEN_KEY);
  await adapters.notifier.clearAll().catch(adapters.crashReporter.recordError);
};

/** Returns to Sign in and erases all that the device holds for the user. */
export const eraseSession = async (adapters: Adapters, userId: string) => {
  await expireSession(adapters);
  await Promise.all([
    eraseUserKeys(userId),
    adapters.fileStore.deleteDirectory(getUserDirectory(userId)),
    adapters.fileStore.deleteTemporaryFiles(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
};

export const endSession = async (adapters: Adapters, userId: string) => {
  await unregisterPushToken().catch(ignoreFailure);
  await signOut().catch(ignoreFailure);
  await eraseSession(adapters, userId);
};
