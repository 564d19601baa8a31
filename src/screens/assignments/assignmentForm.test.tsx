import { pressButton } from '@test/actions';
import { exercise, mathsClass, TEACHER_ROLE } from '@test/fixtures/classes';
import { buildId, buildPage } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';

import { AssignmentFormScreen } from './AssignmentFormScreen';

const otherClass = { ...mathsClass, id: buildId(130), roomNumber: 2 };

const renderEditor = (assignment, routes = {}) =>
  renderScreen(AssignmentFormScreen, {
    organisation: TEACHER_ROLE,
    params: { classId: exercise.classId, assignmentId: exercise.id },
    routes: { 'GET /assignments/:assignmentId': assignment, ...routes },
  });

describe('an unposted assignment with a copy in another class', () => {
  const keptCopyHint = /^The copy in Maths 4 · M2\/2 stays as it is/;

  beforeEach(async () => {
    const copy = { classId: otherClass.id, className: otherClass.name, level: 'M2', roomNumber: 2 };
    await renderEditor(
      { ...exercise, postedAt: null, copies: [copy] },
      { 'GET /classes': buildPage([mathsClass, otherClass]) }
    );
    await pressButton(/^Also assign to:/);
  });

  test('has no hint while that class is checked', () => {
    expect(screen.queryByText(keptCopyHint)).not.toBeOnTheScreen();
  });

  test('says that unchecking the class keeps its copy', async () => {
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Maths 4 · M2/2' }));

    expect(await screen.findByText(keptCopyHint)).toBeOnTheScreen();
  });
});

test.each(['pythagoras', 'Pythagoras '])('typing "%s" suggests the existing unit', async text => {
  await renderEditor(exercise, { 'GET /classes/:classId/units': ['Unit 4: Pythagoras'] });

  fireEvent.changeText(await screen.findByLabelText('Unit (optional)'), text);

  expect(await screen.findByRole('button', { name: 'Unit 4: Pythagoras' })).toBeOnTheScreen();
});
