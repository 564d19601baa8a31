import { createNativeAdapters } from '@/adapters/native';
import { registerApp } from '@/registerApp';
import Constants from 'expo-constants';

// The API runs on the computer that serves this bundle, so the phone needs no configured address.
const host = Constants.expoConfig?.hostUri?.split(':')[0];

registerApp({
  ...createNativeAdapters(`http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`),
  crashReporter: { recordError: console.warn },
});
