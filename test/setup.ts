import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync } from '@testing-library/react-native/pure';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// Jest has no layout, so FlashList would measure a size of zero and draw no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureAs = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureAs(844),
    measureFirstChildLayout: measureAs(844),
    measureItemLayout: measureAs(70),
  };
});

// Jest's views have no native tag. Bottom sheets and Reanimated find their scroll view by it.
const SCROLL_VIEW_TAG = 1;
const reactNative = jest.requireActual('react-native');
const { findNodeHandle, ScrollView } = reactNative;
Object.defineProperty(reactNative, 'findNodeHandle', {
  value: view => (view instanceof ScrollView ? SCROLL_VIEW_TAG : findNodeHandle(view)),
});

beforeEach(() => AsyncStorage.clear());
// The library's own cleanup first yields to pending timers, whose updates would be outside `act`.
afterEach(() => cleanupAsync());
