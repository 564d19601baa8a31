import { useNavigation } from '@react-navigation/native';
import { pressButton } from '@test/actions';
import { renderScreen } from '@test/renderScreen';
import { act, screen } from '@testing-library/react-native';

import { showToast } from '@/store/feedback';

import { Button } from './Button';

const NavigatingScreen = () => {
  const navigation = useNavigation();
  return (
    <>
      <Button label="Open" onPress={() => navigation.push('Subject')} />
      <Button label="Filter" onPress={() => navigation.setParams({ filter: 'late' })} />
    </>
  );
};

beforeEach(async () => {
  jest.useFakeTimers();
  await renderScreen(NavigatingScreen);
  act(() => showToast({ message: 'Saved' }));
});

afterEach(() => jest.useRealTimers());

test('a toast outlives the navigation of the action that showed it', async () => {
  await pressButton('Open');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a toast is hidden when the user opens another screen', async () => {
  act(() => jest.advanceTimersByTime(1000));

  await pressButton('Open');

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('a toast stays when only the parameters of its screen change', async () => {
  act(() => jest.advanceTimersByTime(1000));

  await pressButton('Filter');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
