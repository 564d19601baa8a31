import { registerApp } from '@/registerApp';
import { TextInput } from 'react-native';

import { createBrowserAdapters } from './adapters';

// react-native-web lacks this method, which the bottom sheet's text input calls.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// The exported preview is served by the API itself, and Metro's is served beside it.
const apiUrl = __DEV__
  ? `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`
  : location.origin;

registerApp(createBrowserAdapters(apiUrl));
