import { AppRegistry } from 'react-native';

jest.mock('expo', () => ({ requireOptionalNativeModule: () => null }));
jest.spyOn(AppRegistry, 'registerHeadlessTask');

const { startCallService } = jest.requireActual('./callService');

const startCall = () => {
  const stopCall = startCallService('Call in progress');
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  const onTaskFinish = jest.fn();
  void getTask()().then(onTaskFinish);
  return { stopCall, onTaskFinish };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the headless task is pending during a call', async () => {
  const { onTaskFinish } = startCall();

  await jest.runAllTimersAsync();

  expect(onTaskFinish).not.toHaveBeenCalled();
});

test('the headless task finishes with the call', async () => {
  const { stopCall, onTaskFinish } = startCall();

  stopCall();
  await jest.runAllTimersAsync();

  expect(onTaskFinish).toHaveBeenCalled();
});
