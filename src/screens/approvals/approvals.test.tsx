import { buildId, buildPage, currentPerson } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { screen } from '@testing-library/react-native';

import { ApprovalsScreen } from './ApprovalsScreen';

test('a row names the person who is waiting', async () => {
  const approval = {
    id: buildId(40),
    kind: 'task',
    title: 'Price list',
    person: currentPerson,
    requestedAt: '2027-01-11T02:00:00Z',
  };

  await renderScreen(ApprovalsScreen, { routes: { 'GET /approvals': buildPage([approval]) } });

  expect(await screen.findByText('Somsri Jaingam · 09:00')).toBeOnTheScreen();
});
