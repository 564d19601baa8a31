import { requireOptionalNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

/** modules/call-service. It exists only on Android: iOS uses the `audio` background mode. */
const callService = requireOptionalNativeModule<{ start(text: string): void; stop(): void }>(
  'CallService'
);

let callEnd = Promise.resolve();

// The service starts this task. While it is pending, timers keep running in the background.
AppRegistry.registerHeadlessTask('OngoingCall', () => () => callEnd);

/** Keeps the microphone and the timers of a backgrounded app until the returned function is called. */
export const startCallService = (notificationText: string) => {
  let finishTask: () => void;
  callEnd = new Promise(resolve => (finishTask = resolve));
  callService?.start(notificationText);
  return () => {
    callService?.stop();
    finishTask();
  };
};
