import { captureBroadcast, PICKER_TIMEOUT_MS } from './broadcastCapture';

const mockMarker = { exists: false, delete: () => (mockMarker.exists = false) };

jest.mock('expo-file-system', () => ({
  Paths: { appleSharedContainers: { 'group.app.rabiang': {} } },
  File: function () {
    return mockMarker;
  },
}));

const startBroadcast = () => (mockMarker.exists = true);
const cancelPicker = () => undefined;

const createCapture = () =>
  jest.fn(async () => {
    mockMarker.delete();
    return 'track';
  });

beforeEach(() => {
  jest.useFakeTimers();
  mockMarker.exists = false;
});
afterEach(() => jest.useRealTimers());

test('a started broadcast is captured', async () => {
  expect(await captureBroadcast(startBroadcast, createCapture())).toBe('track');
});

test.each([false, true])(
  'a cancelled picker starts no capture, with a stale marker=%s',
  async hasStaleMarker => {
    mockMarker.exists = hasStaleMarker;
    const startCapture = createCapture();

    captureBroadcast(cancelPicker, startCapture).catch(() => undefined);
    await jest.advanceTimersByTimeAsync(PICKER_TIMEOUT_MS);

    expect(startCapture).not.toHaveBeenCalled();
  }
);

test('a retry after a cancelled picker starts one capture', async () => {
  const startCapture = jest.fn(async () => 'track');
  captureBroadcast(cancelPicker, startCapture).catch(() => undefined);

  void captureBroadcast(startBroadcast, startCapture);
  await jest.advanceTimersByTimeAsync(PICKER_TIMEOUT_MS);

  expect(startCapture).toHaveBeenCalledTimes(1);
});
