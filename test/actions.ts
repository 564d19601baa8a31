import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Does not wait for the handler, whose promise can depend on a confirmation that comes next. */
export const pressButton = async (name: string | RegExp) => {
  fireEvent.press(await screen.findByRole('button', { name }));
};

export const pressAndroidBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
