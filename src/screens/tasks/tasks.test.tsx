import { pressButton } from '@test/actions';
import { createRefusal } from '@test/fakeApi';
import { createFakeAdapters } from '@test/fakeServices';
import { buildId, buildPage, currentPerson } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import type { TaskDetail } from '@/services/api/generated/types.gen';

import { TaskFormScreen } from './TaskFormScreen';
import { TaskListScreen } from './TaskListScreen';
import { TaskScreen } from './TaskScreen';
import { TaskSubmissionScreen } from './TaskSubmissionScreen';

const task: TaskDetail = {
  id: buildId(40),
  title: 'Price list',
  description: '',
  priority: 'urgent',
  status: 'submitted',
  dueAt: '2020-01-10T10:00:00Z',
  remindAt: null,
  assignee: currentPerson,
  needsAssignee: false,
  isPersonal: false,
  creator: currentPerson,
  sourceName: null,
  sourceUrl: null,
  attachments: [],
  events: [],
  allowedActions: ['approve', 'return', 'comment'],
  isEditable: true,
  isDeletable: true,
};

test('the list groups a task by its due date', async () => {
  await renderScreen(TaskListScreen, { routes: { 'GET /tasks': buildPage([task]) } });

  expect(await screen.findByRole('heading', { name: 'Past due' })).toBeOnTheScreen();
});

test('a row shows the priority and the due date', async () => {
  await renderScreen(TaskListScreen, { routes: { 'GET /tasks': buildPage([task]) } });

  expect(await screen.findByText('Urgent · 10 Jan')).toBeOnTheScreen();
});

test('the second of two approvers is told that the task has moved on', async () => {
  await renderScreen(TaskScreen, {
    params: { taskId: task.id },
    routes: {
      'GET /tasks/:taskId': task,
      'POST /tasks/:taskId/actions': () =>
        Promise.reject(createRefusal(409, 'task_transition_invalid')),
    },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Approve' }));

  expect(await screen.findByText(/status has changed/)).toBeOnTheScreen();
});

test('the approver sees the latest submission above the history', async () => {
  const events = ['First draft', 'Final draft'].map((text, index) => ({
    id: buildId(41 + index),
    kind: 'submit',
    actor: currentPerson,
    text,
    files: [],
    createdAt: '2027-01-11T02:00:00Z',
    isDeletable: false,
  }));

  await renderScreen(TaskScreen, {
    params: { taskId: task.id },
    routes: { 'GET /tasks/:taskId': { ...task, events } },
  });

  expect(await screen.findByTestId('pending-submission')).toHaveTextContent(/Final draft$/);
});

test('a personal task is completed with one request', async () => {
  const personalTask = { ...task, status: 'todo', allowedActions: ['start', 'submit', 'complete'] };
  const { calls } = await renderScreen(TaskScreen, {
    params: { taskId: task.id },
    routes: { 'GET /tasks/:taskId': personalTask, 'POST /tasks/:taskId/actions': task },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Mark as done' }));

  await waitFor(() => expect(calls.flatMap(call => call.body?.action ?? [])).toEqual(['complete']));
});

test('the list marks a task whose assignee has left', async () => {
  const unassignedTask = { ...task, status: 'todo', needsAssignee: true };
  await renderScreen(TaskListScreen, { routes: { 'GET /tasks': buildPage([unassignedTask]) } });

  expect(await screen.findByText('Unassigned')).toBeOnTheScreen();
});

test('a finished personal task reads as done', async () => {
  const personalTask = { ...task, status: 'approved', isPersonal: true, allowedActions: [] };
  await renderScreen(TaskScreen, {
    params: { taskId: task.id },
    routes: { 'GET /tasks/:taskId': personalTask },
  });

  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

test('a finished personal task can be reopened', async () => {
  const doneTask = { ...task, status: 'approved', isPersonal: true, allowedActions: ['reopen'] };
  const { calls } = await renderScreen(TaskScreen, {
    params: { taskId: task.id },
    routes: { 'GET /tasks/:taskId': doneTask, 'POST /tasks/:taskId/actions': task },
  });

  await pressButton('Reopen');

  await waitFor(() => expect(calls.flatMap(call => call.body?.action ?? [])).toEqual(['reopen']));
});

test('the filter for finished tasks reads as done', async () => {
  await renderScreen(TaskListScreen, { routes: { 'GET /tasks': buildPage([task]) } });

  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test('the form says who else sees a personal task', async () => {
  await renderScreen(TaskFormScreen);

  expect(screen.getByText('Managers and admins can see this task too.')).toBeOnTheScreen();
});

test.each([
  ['todo', 1],
  ['submitted', 0],
])('editing a task in status %s has %i assignee fields', async (status, expectedCount) => {
  await renderScreen(TaskFormScreen, {
    params: { task: { ...task, status } },
    organisation: { permissions: ['assignTasks'] },
  });

  expect(screen.queryAllByRole('button', { name: /^Assignee/ })).toHaveLength(expectedCount);
});

describe('the default due time', () => {
  afterEach(() => jest.mocked(Date.now).mockRestore());

  test.each([
    ['16:30', '17:00'],
    ['17:30', '23:59'],
  ])('at %s is %s for a task due today', async (currentTime, expected) => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`2027-01-11T${currentTime}+07:00`));
    await renderScreen(TaskFormScreen, {
      adapters: createFakeAdapters({ dateTimePicker: { presentation: 'inline', Picker: View } }),
    });
    await pressButton('Due (Date): Date');

    await pressButton('Done');

    expect(
      await screen.findByRole('button', { name: `Due (Time): ${expected}` })
    ).toBeOnTheScreen();
  });
});

test('a task needs a title', async () => {
  await renderScreen(TaskFormScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Create task' }));

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
});

test('a submission that is sent again keeps its id', async () => {
  const { calls } = await renderScreen(TaskSubmissionScreen, {
    params: { taskId: task.id, title: task.title },
    routes: { 'POST /tasks/:taskId/actions': () => Promise.reject(new Error('timeout')) },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Send for approval' }));
  await screen.findByRole('button', { name: 'Retry' });
  fireEvent.press(screen.getByRole('button', { name: 'Send for approval' }));

  await waitFor(() => expect(calls).toHaveLength(2));
  expect(calls[1].body).toEqual(calls[0].body);
});

test('a different comment after a lost response gets a new id', async () => {
  const { calls } = await renderScreen(TaskScreen, {
    params: { taskId: task.id },
    routes: {
      'GET /tasks/:taskId': task,
      'POST /tasks/:taskId/actions': () => Promise.reject(new Error('timeout')),
    },
  });

  for (const text of ['First', 'Second']) {
    fireEvent.changeText(await screen.findByLabelText('Add a comment'), text);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Send comment' })).toBeEnabled());
    fireEvent.press(screen.getByRole('button', { name: 'Send comment' }));
    await screen.findByRole('button', { name: 'Retry' });
  }

  await waitFor(() => expect(new Set(calls.flatMap(call => call.body?.id ?? [])).size).toBe(2));
});

test('text typed while a comment is being sent is kept', async () => {
  let confirmSend;
  const response = new Promise(resolve => (confirmSend = () => resolve(task)));
  await renderScreen(TaskScreen, {
    params: { taskId: task.id },
    routes: { 'GET /tasks/:taskId': task, 'POST /tasks/:taskId/actions': () => response },
  });
  const sendButton = await screen.findByRole('button', { name: 'Send comment' });
  fireEvent.changeText(screen.getByLabelText('Add a comment'), 'First');
  fireEvent.press(sendButton);
  fireEvent.changeText(screen.getByLabelText('Add a comment'), 'Second');
  await waitFor(() => expect(sendButton).toBeDisabled());

  confirmSend();

  await waitFor(() => expect(sendButton).toBeEnabled());
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Second');
});
