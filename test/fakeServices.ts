import { EventEmitter } from 'node:events';

import { View } from 'react-native';

/** The adapters that every screen may use. A test adds those of its own domain. */
export const createFakeAdapters = (overrides = {}) => ({
  apiUrl: 'http://localhost',
  secureStore: { getItem: jest.fn(), setItem: jest.fn(), deleteItem: jest.fn() },
  crashReporter: { recordError: jest.fn() },
  system: { openSettings: jest.fn(), setTheme: jest.fn(), shareText: jest.fn() },
  fileStore: {
    importFile: jest.fn(),
    writeFile: jest.fn(),
    readText: jest.fn(),
    getSize: jest.fn(async () => null),
    getUri: jest.fn(async path => `file:///${path}`),
    deleteDirectory: jest.fn(),
    deleteTemporaryFiles: jest.fn(),
    uploadFile: jest.fn(),
    downloadFile: jest.fn(),
    shareFile: jest.fn(),
    readAssetAsBase64: jest.fn(async () => ''),
  },
  filePicker: { pickDocuments: jest.fn(), pickPhotos: jest.fn(), takePhoto: jest.fn() },
  notifier: {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    getPushToken: jest.fn(async () => null),
    present: jest.fn(async () => undefined),
    replaceReminders: jest.fn(async () => undefined),
    clearAll: jest.fn(async () => undefined),
    subscribeToTaps: jest.fn(() => () => undefined),
  },
  printer: { sharePdf: jest.fn() },
  dateTimePicker: { presentation: 'dialog', Picker: View },
  PdfView: View,
  VideoPlayer: View,
  ...overrides,
});

/** `receiveEvent` plays the server's part. */
export const createFakeRealtime = () => {
  const emitter = new EventEmitter();
  return {
    open: () => () => undefined,
    reconnect: jest.fn(),
    isConnected: jest.fn(() => true),
    sendEvent: jest.fn(),
    subscribe: (name, listener) => {
      emitter.on(name, listener);
      return () => void emitter.off(name, listener);
    },
    receiveEvent: (name, payload) => emitter.emit(name, payload),
  };
};
