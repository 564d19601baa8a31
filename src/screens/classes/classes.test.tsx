import { buildPage } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { screen } from '@testing-library/react-native';

import { ClassListScreen } from './ClassListScreen';

test('a teacher without classes is offered to create one', async () => {
  await renderScreen(ClassListScreen, {
    organisation: { role: 'teacher', permissions: ['teach'] },
    routes: { 'GET /classes': buildPage([]) },
  });

  expect(await screen.findByRole('button', { name: 'Create class' })).toBeOnTheScreen();
});
