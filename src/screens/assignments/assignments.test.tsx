import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { pressButton } from '@test/actions';
import { createRefusal } from '@test/fakeApi';
import { createFakeAdapters } from '@test/fakeServices';
import {
  classStudent,
  emptySubmission,
  exercise,
  exerciseSummary,
  TEACHER_ROLE,
} from '@test/fixtures/classes';
import { buildId, buildPage, currentPerson, school } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { withPreviousScreen } from '@test/withPreviousScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { getUnsentKey, hasUnsentWork } from '@/services/userStorage';

import { AssignmentFormScreen } from './AssignmentFormScreen';
import { AssignmentScreen } from './AssignmentScreen';
import { GradingScreen } from './GradingScreen';
import { PrivateCommentsScreen } from './PrivateCommentsScreen';
import { ReuseAssignmentScreen } from './ReuseAssignmentScreen';
import { ToDoScreen } from './ToDoScreen';

const params = { assignmentId: exercise.id, studentId: classStudent.id };
const gradingQueue = { studentIds: [classStudent.id], firstSubmission: emptySubmission };
const draft = { id: buildId(120), text: 'x = 13', attachments: [] };

const renderAsTeacher = (Screen, routes = {}, screenParams = params) =>
  renderScreen(Screen, {
    organisation: TEACHER_ROLE,
    params: screenParams,
    routes: { 'GET /assignments/:assignmentId': exercise, ...routes },
  });

const renderWithDraft = async (ownSubmission, allowedActions) => {
  const key = getUnsentKey(currentPerson.id, `draft:${school.id}:submission:${exercise.id}`);
  await AsyncStorage.setItem(key, JSON.stringify(draft));
  const assignment = { ...exercise, progress: null, ownSubmission, allowedActions };
  await renderScreen(AssignmentScreen, { params, routes: { 'GET /assignments/:id': assignment } });
};

const buildSentSubmission = text => ({
  ...emptySubmission,
  status: 'submitted',
  versions: [
    {
      id: draft.id,
      text,
      files: [],
      submittedAt: exercise.dueAt,
      isWithdrawn: false,
      returnComment: '',
    },
  ],
});

test('a stored draft fills the answer', async () => {
  await renderWithDraft(emptySubmission, ['submit']);

  expect(await screen.findByDisplayValue('x = 13')).toBeOnTheScreen();
});

test('a draft that the server received is removed', async () => {
  await renderWithDraft(buildSentSubmission('x = 13'), ['withdraw']);

  await waitFor(async () => expect(await hasUnsentWork(currentPerson.id)).toBe(false));
});

test('a draft that differs from the received version is pointed out', async () => {
  await renderWithDraft(buildSentSubmission('x = 12'), ['withdraw']);

  expect(await screen.findByText('These changes on this phone weren’t sent')).toBeOnTheScreen();
});

describe('a class that is archived while a student types', () => {
  const openAssignment = {
    ...exercise,
    progress: null,
    ownSubmission: emptySubmission,
    allowedActions: ['submit'],
  };
  const archivedAssignment = { ...openAssignment, isClassArchived: true, allowedActions: [] };
  const archivedTitle = 'This class is archived and read-only';
  let assignment;
  let queryClient;

  const refetchAs = nextAssignment => {
    assignment = nextAssignment;
    return act(() => queryClient.invalidateQueries());
  };

  beforeEach(async () => {
    assignment = openAssignment;
    const routes = {
      'GET /assignments/:id': () => assignment,
      'POST /assignments/:id/submissions': () => {
        throw createRefusal(409, 'class_archived');
      },
    };
    ({ queryClient } = await renderScreen(AssignmentScreen, { params, routes }));
    fireEvent.changeText(await screen.findByLabelText('Your answer'), 'x = 13');
  });

  test('is named as the reason', async () => {
    await refetchAs(archivedAssignment);

    expect(await screen.findByText(archivedTitle)).toBeOnTheScreen();
  });

  test('is named as the reason after a refused submission', async () => {
    assignment = archivedAssignment;

    await pressButton('Submit');

    expect(await screen.findByText(archivedTitle)).toBeOnTheScreen();
  });

  test('shows the unsent answer', async () => {
    await refetchAs(archivedAssignment);

    expect(await screen.findByText('x = 13')).toBeOnTheScreen();
  });

  test('returns the answer to its field after a restore', async () => {
    await refetchAs(archivedAssignment);
    await screen.findByText('Nothing was sent in the app');

    await refetchAs(openAssignment);

    expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('x = 13');
  });
});

test('the tracker lists a student whose work is missing', async () => {
  await renderAsTeacher(AssignmentScreen, {
    'GET /assignments/:id/submissions': buildPage([{ ...emptySubmission, status: 'missing' }]),
  });

  expect(await screen.findByText('Missing')).toBeOnTheScreen();
});

test('an open tracker shows a changed status within 20 seconds', async () => {
  const intervals = jest.spyOn(timeoutManager, 'setInterval');
  let status = 'missing';
  await renderAsTeacher(AssignmentScreen, {
    'GET /assignments/:id/submissions': () => buildPage([{ ...emptySubmission, status }]),
  });
  await screen.findByText('Missing');
  status = 'excused';

  const dueIntervals = intervals.mock.calls.filter(([, delayMs]) => delayMs <= 20_000);
  act(() => dueIntervals.forEach(([runInterval]) => runInterval()));

  expect(await screen.findByText('Excused')).toBeOnTheScreen();
});

test('grading opens on the submission that came with the queue', async () => {
  const route = 'GET /assignments/:id/submissions/:studentId';
  const { calls } = await renderAsTeacher(GradingScreen, {
    'GET /assignments/:id/queue': gradingQueue,
    [route]: emptySubmission,
  });

  await screen.findByText(classStudent.displayName);

  expect(calls.map(call => call.route)).not.toContain(route);
});

test.each(['assigned', 'missing', 'excused'])('%s work cannot be returned', async status => {
  await renderAsTeacher(GradingScreen, {
    'GET /assignments/:id/queue': {
      ...gradingQueue,
      firstSubmission: { ...emptySubmission, status },
    },
  });

  await screen.findByText(classStudent.displayName);

  expect(screen.getByRole('button', { name: 'Return' })).toBeDisabled();
});

test('a refused score keeps the comment', async () => {
  await renderAsTeacher(GradingScreen, {
    'GET /assignments/:id/queue': gradingQueue,
    'PUT /assignments/:id/grades/:studentId': () => {
      throw createRefusal(409, 'score_out_of_range', 'score');
    },
  });

  fireEvent.changeText(await screen.findByLabelText('Score'), '12');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Neat work');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/^Enter a score from 0 to/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Neat work')).toBeOnTheScreen();
});

const renderReusedAssignment = () =>
  renderAsTeacher(
    AssignmentFormScreen,
    {},
    { classId: exercise.classId, sourceAssignmentId: exercise.id }
  );

test('a reused assignment keeps its title', async () => {
  await renderReusedAssignment();

  expect(await screen.findByDisplayValue('Exercise 3.2')).toBeOnTheScreen();
});

test('a reused assignment has no due date', async () => {
  await renderReusedAssignment();

  expect(await screen.findByRole('button', { name: 'Due (Date): Date' })).toBeOnTheScreen();
});

test('posting an assignment is confirmed', async () => {
  await renderAsTeacher(
    withPreviousScreen(AssignmentFormScreen),
    {
      'GET /assignments/:assignmentId': { ...exercise, postedAt: null },
      'PUT /assignments/:assignmentId': exercise,
    },
    { classId: exercise.classId, assignmentId: exercise.id }
  );

  await pressButton('Assign');

  expect(await screen.findByText('Assignment posted')).toBeOnTheScreen();
});

test('an empty due time is picked starting from the end of the day', async () => {
  await renderScreen(AssignmentFormScreen, {
    params: { classId: exercise.classId },
    adapters: createFakeAdapters({ dateTimePicker: { presentation: 'inline', Picker: View } }),
  });
  await pressButton('Due (Time): Time');

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Due (Time): 23:59' })).toBeOnTheScreen();
});

test('an earlier assignment is listed with its class and date', async () => {
  await renderAsTeacher(ReuseAssignmentScreen, { 'GET /assignments': buildPage([exercise]) });

  expect(await screen.findByText('Maths 4 · M2/1 · 12 Jan 2027')).toBeOnTheScreen();
});

test('a private comment is sent to the student’s thread', async () => {
  const route = 'POST /assignments/:id/comments/:studentId';
  const { calls } = await renderAsTeacher(PrivateCommentsScreen, { [route]: undefined });

  fireEvent.changeText(await screen.findByLabelText('Write to the student'), 'Yes, draw it');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() =>
    expect(calls.find(call => call.route === route)?.body.text).toBe('Yes, draw it')
  );
});

test('the to-do list groups work by section', async () => {
  const item = { ...exerciseSummary, section: 'later', standing: emptySubmission };
  await renderScreen(ToDoScreen, { routes: { 'GET /to-do': buildPage([item]) } });

  expect(await screen.findByRole('heading', { name: 'Later' })).toBeOnTheScreen();
});

test('a to-do row names the room of its class', async () => {
  const item = { ...exerciseSummary, section: 'later', standing: emptySubmission };
  await renderScreen(ToDoScreen, { routes: { 'GET /to-do': buildPage([item]) } });

  expect(await screen.findByText(/Maths 4 · M2\/1/)).toBeOnTheScreen();
});
