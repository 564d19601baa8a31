import { classRoster, classStudent } from '@test/fixtures/classes';
import { buildId, buildPage } from '@test/fixtures/organisations';
import { renderClassScreen } from '@test/renderClassScreen';
import { screen } from '@testing-library/react-native';

import { NewRollCallScreen } from './NewRollCallScreen';
import { RollCallListScreen } from './RollCallListScreen';
import { RollCallScreen } from './RollCallScreen';

test('the list of periods names the students near 80%', async () => {
  await renderClassScreen(RollCallListScreen, {
    'GET /classes/:classId/roll-calls': buildPage([]),
  });

  expect(await screen.findByText('Nicha 75%')).toBeOnTheScreen();
});

test('a new roll call starts with everyone present', async () => {
  await renderClassScreen(NewRollCallScreen);

  expect(await screen.findByRole('radio', { name: 'Present' })).toBeChecked();
});

test('a new roll call has the students of every page', async () => {
  const pages = [
    { ...classRoster, nextCursor: 'next' },
    { ...classRoster, items: [{ ...classStudent, id: buildId(113), attendance: null }] },
  ];
  await renderClassScreen(NewRollCallScreen, {
    'GET /classes/:classId/members': () => pages.shift(),
  });

  expect(await screen.findByText('Present 2')).toBeOnTheScreen();
});

test('a saved roll call shows its marks', async () => {
  const entries = [{ student: classStudent, status: 'late' }];
  const rollCall = { id: buildId(112), heldOn: '2027-01-11', entries };
  await renderClassScreen(
    RollCallScreen,
    { 'GET /classes/:classId/roll-calls/:rollCallId': rollCall },
    { rollCallId: rollCall.id }
  );

  expect(await screen.findByRole('radio', { name: 'Late' })).toBeChecked();
});
