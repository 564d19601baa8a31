import { onlineManager } from '@tanstack/react-query';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from './Button';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { Text } from './Text';

test('a focused field scrolls clear of a tall footer', async () => {
  await renderScreen(() => (
    <Screen footer={<Button label="Save" onPress={jest.fn()} />}>
      <ScrollContent />
    </Screen>
  ));

  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 200 } } });

  const [scrollView] = screen.UNSAFE_root.findAll(node => 'bottomOffset' in node.props);
  expect(scrollView.props.bottomOffset).toBeGreaterThan(200);
});

test('a screen in landscape clears the notch and the navigation bar', async () => {
  await renderScreen(() => (
    <SafeAreaInsetsContext value={{ top: 0, left: 59, right: 48, bottom: 0 }}>
      <Screen title="Gradebook" />
    </SafeAreaInsetsContext>
  ));

  const [frame] = screen.UNSAFE_getByType(Screen).findAllByType('View');
  expect(frame).toHaveStyle({ paddingLeft: 59, paddingRight: 48 });
});

describe('offline', () => {
  const BANNER = 'You’re offline. Showing saved information.';

  const renderWithData = (data: string | undefined) =>
    renderScreen(() => (
      <Screen title="Tasks">
        <QueryView query={{ data, isPaused: true }}>{text => <Text>{text}</Text>}</QueryView>
      </Screen>
    ));

  beforeEach(() => onlineManager.setOnline(false));
  afterEach(() => act(async () => onlineManager.setOnline(true)));

  test('a screen with saved data says that it is saved', async () => {
    await renderWithData('Price list');

    expect(screen.getByText(BANNER)).toBeOnTheScreen();
  });

  test('a screen without saved data shows only the offline state', async () => {
    await renderWithData(undefined);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByText(BANNER)).toBeNull();
  });
});
