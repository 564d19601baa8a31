import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';

import { JoinOrCreateScreen } from './JoinOrCreateScreen';

test('a new organisation can be a workplace', async () => {
  await renderScreen(JoinOrCreateScreen);

  fireEvent.press(screen.getByRole('tab', { name: 'Create new' }));

  expect(await screen.findByText('Workplace')).toBeOnTheScreen();
});
