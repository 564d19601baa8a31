import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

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
