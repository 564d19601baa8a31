import { classRoster, classStudent, mathsClass, TEACHER_ROLE } from '@test/fixtures/classes';
import { buildId, buildPage } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { screen } from '@testing-library/react-native';

import { NewRollCallScreen } from './NewRollCallScreen';
import { RollCallListScreen } from './RollCallListScreen';
import { RollCallScreen } from './RollCallScreen';

const renderAsTeacher = (Screen, routes = {}, params = {}) =>
  renderScreen(Screen, {
    organisation: TEACHER_ROLE,
    params: { classId: mathsClass.id, ...params },
    routes: {
      'GET /classes/:classId': mathsClass,
      'GET /classes/:classId/members': classRoster,
      ...routes,
    },
  });

test('the list of periods names the students near 80%', async () => {
  await renderAsTeacher(RollCallListScreen, { 'GET /classes/:classId/roll-calls': buildPage([]) });

  expect(await screen.findByText('Nicha 75%')).toBeOnTheScreen();
});

test('a new roll call starts with everyone present', async () => {
  await renderAsTeacher(NewRollCallScreen);

  expect(await screen.findByRole('radio', { name: 'Present' })).toBeChecked();
});

test('a new roll call has the students of every page', async () => {
  const pages = [
    { ...classRoster, nextCursor: 'next' },
    { ...classRoster, items: [{ ...classStudent, id: buildId(113), attendance: null }] },
  ];
  await renderAsTeacher(NewRollCallScreen, {
    'GET /classes/:classId/members': () => pages.shift(),
  });

  expect(await screen.findByText('Present 2')).toBeOnTheScreen();
});

test('a saved roll call shows its marks', async () => {
  const entries = [{ student: classStudent, status: 'late' }];
  const rollCall = { id: buildId(112), heldOn: '2027-01-11', entries };
  await renderAsTeacher(
    RollCallScreen,
    { 'GET /classes/:classId/roll-calls/:rollCallId': rollCall },
    { rollCallId: rollCall.id }
  );

  expect(await screen.findByRole('radio', { name: 'Late' })).toBeChecked();
});
