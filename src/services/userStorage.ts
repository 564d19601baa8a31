import AsyncStorage from '@react-native-async-storage/async-storage';

/** Everything that belongs to a user is stored under this key prefix, which sign-out erases. */
export const getUserKey = (userId: string, name: string) => `user:${userId}:${name}`;

/** A key for work that the server does not have yet. Sign-out warns while one exists. */
export const getUnsentKey = (userId: string, name: string) => getUserKey(userId, `unsent:${name}`);

export const getUserDirectory = (userId: string) => `users/${userId}`;

export const listKeysWithPrefix = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));

export const hasUnsentWork = async (userId: string) =>
  (await listKeysWithPrefix(getUnsentKey(userId, ''))).length > 0;

export const eraseUserKeys = async (userId: string) =>
  AsyncStorage.multiRemove(await listKeysWithPrefix(getUserKey(userId, '')));
