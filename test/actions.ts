import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

/** Does not wait for the handler, whose promise can depend on a confirmation that comes next. */
export const pressButton = async (name: string | RegExp) => {
  fireEvent.press(await screen.findByRole('button', { name }));
};

export const pressAndroidBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

/** The preset mocks `AppState`, so this calls the listeners that its mock still holds. */
export const changeAppState = (state: 'active' | 'background') =>
  act(async () => {
    AppState.currentState = state;
    const { calls, results } = AppState.addEventListener.mock;
    calls
      .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
      .forEach(([, listener]) => listener(state));
  });
