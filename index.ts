import Constants from 'expo-constants';

import { createNativeAdapters } from '@/adapters/native';
import { registerApp } from '@/registerApp';

registerApp(createNativeAdapters(Constants.expoConfig?.extra?.apiUrl));
