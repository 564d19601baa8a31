import { File, Paths } from 'expo-file-system';

// targets/broadcast writes this file when it starts, and deletes it once it has connected.
const MARKER_FILE_NAME = 'broadcast_started';
const POLL_INTERVAL_MS = 200;
export const PICKER_TIMEOUT_MS = 120_000;
const CONNECT_TIMEOUT_MS = 10_000;

let latestRequestId = 0;

const getMarkerFile = () => {
  const [appGroupDirectory] = Object.values(Paths.appleSharedContainers);
  if (!appGroupDirectory) throw new Error('the app has no app group');
  return new File(appGroupDirectory, MARKER_FILE_NAME);
};

const waitUntil = async (isDone: () => boolean, timeoutMs: number) => {
  const deadline = Date.now() + timeoutMs;
  while (!isDone() && Date.now() < deadline)
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
};

/**
 * Calls `startCapture` only once the user has started an iOS broadcast. The picker reports no
 * cancellation, and react-native-webrtc blocks when it stops a capture that never connected.
 * Rejects after `PICKER_TIMEOUT_MS`, or when a later call replaces this one.
 */
export const captureBroadcast = async <Track>(
  showPicker: () => void,
  startCapture: () => Promise<Track>
) => {
  const requestId = ++latestRequestId;
  const isReplaced = () => requestId !== latestRequestId;
  const marker = getMarkerFile();
  if (marker.exists) marker.delete();
  showPicker();
  await waitUntil(() => marker.exists || isReplaced(), PICKER_TIMEOUT_MS);
  if (!marker.exists || isReplaced()) throw new Error('the broadcast was not started');
  const track = await startCapture();
  await waitUntil(() => !marker.exists, CONNECT_TIMEOUT_MS);
  return track;
};
