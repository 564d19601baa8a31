import { pressButton } from '@test/actions';
import { school } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { JoinOrCreateScreen } from './JoinOrCreateScreen';

test('a new organisation can be a workplace', async () => {
  const { calls } = await renderScreen(JoinOrCreateScreen, { routes: { 'POST /orgs': school } });
  fireEvent.press(screen.getByRole('tab', { name: 'Create new' }));
  fireEvent.press(await screen.findByRole('radio', { name: /^Workplace/ }));
  fireEvent.changeText(screen.getByLabelText('Workplace name'), 'Riverside Print');

  await pressButton('Create');

  await waitFor(() =>
    expect(calls).toMatchObject([{ body: { name: 'Riverside Print', type: 'work' } }])
  );
});
