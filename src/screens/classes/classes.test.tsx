import { pressButton } from '@test/actions';
import {
  classRoster,
  classStudent,
  exerciseSummary,
  mathsClass,
  TEACHER_ROLE,
} from '@test/fixtures/classes';
import { buildId, buildPage, currentPerson } from '@test/fixtures/organisations';
import { adminMembership } from '@test/fixtures/schools';
import { renderClassScreen } from '@test/renderClassScreen';
import { renderScreen } from '@test/renderScreen';
import { withPreviousScreen } from '@test/withPreviousScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { AddClassMembersScreen } from './AddClassMembersScreen';
import { AnnouncementFormScreen } from './AnnouncementFormScreen';
import { AnnouncementScreen } from './AnnouncementScreen';
import { ArchivedClassesScreen } from './ArchivedClassesScreen';
import { ClassDetailScreen } from './ClassDetailScreen';
import { ClassFormScreen } from './ClassFormScreen';
import { ClassListScreen } from './ClassListScreen';
import { ClassResourcesScreen } from './ClassResourcesScreen';

const announcement = {
  id: buildId(110),
  classId: mathsClass.id,
  author: currentPerson,
  text: 'Bring a ruler',
  links: [],
  files: [],
  isPinned: false,
  isEdited: false,
  createdAt: '2027-01-11T02:00:00Z',
  commentCount: 0,
  allowedActions: [],
};

const renderAsTeacher = (Screen, routes = {}, params = {}) =>
  renderClassScreen(
    Screen,
    { 'GET /announcements/:announcementId': announcement, ...routes },
    params
  );

test('a teacher without classes is offered to create one', async () => {
  await renderAsTeacher(ClassListScreen, { 'GET /classes': buildPage([]) });

  expect(await screen.findByRole('button', { name: 'Create class' })).toBeOnTheScreen();
});

test('an admin without classes is offered to import students', async () => {
  await renderScreen(ClassListScreen, {
    organisation: adminMembership,
    routes: { 'GET /classes': buildPage([]) },
  });

  expect(await screen.findByRole('button', { name: 'Import students' })).toBeOnTheScreen();
});

test('an editor is told that classes are for teachers and students', async () => {
  await renderScreen(ClassListScreen, {
    organisation: { role: 'editor' },
    routes: { 'GET /classes': buildPage([]) },
  });

  expect(await screen.findByText(/^Classes are for teachers and students/)).toBeOnTheScreen();
});

test('an archived class is listed with its homeroom', async () => {
  await renderAsTeacher(ArchivedClassesScreen, { 'GET /classes': buildPage([mathsClass]) });

  expect(await screen.findByText('M2/1')).toBeOnTheScreen();
});

test('classwork shows how much is waiting to be marked', async () => {
  const progress = { ...exerciseSummary.progress, doneCount: 0, waitingCount: 1 };
  await renderAsTeacher(ClassDetailScreen, {
    'GET /classes/:classId/classwork': buildPage([
      { ...exerciseSummary, progress, standing: null },
    ]),
  });

  expect(await screen.findByText('1 to mark')).toBeOnTheScreen();
});

test('an open exam shows its closing time above the average', async () => {
  const progress = { ...exerciseSummary.progress, doneCount: 1, averageScore: 80 };
  const exam = { ...exerciseSummary, kind: 'exam', dueAt: '2099-01-12T03:00:00Z', progress };
  await renderAsTeacher(ClassDetailScreen, {
    'GET /classes/:classId/classwork': buildPage([{ ...exam, standing: null }]),
  });

  expect(await screen.findByText(/^Closes 12 Jan 2099 10:00\sAverage 80/)).toBeOnTheScreen();
});

test('a due date next week has no year', async () => {
  const dueAt = new Date(Date.now() + 7 * 24 * 60 * 60 * 1000).toISOString();
  const item = { ...exerciseSummary, dueAt, progress: null, standing: null };

  await renderAsTeacher(ClassDetailScreen, {
    'GET /classes/:classId/classwork': buildPage([item]),
  });

  expect(await screen.findByText(/^Due \d+ \w+ \d\d:\d\d$/)).toBeOnTheScreen();
});

test('a class with records offers Archive in place of Delete', async () => {
  await renderAsTeacher(ClassDetailScreen);

  await pressButton('More');

  expect(await screen.findByRole('button', { name: 'Archive class' })).toHaveTextContent(
    /can’t be deleted/
  );
  expect(screen.queryByText('Delete class')).toBeNull();
});

test('the only teacher’s row has no menu', async () => {
  await renderAsTeacher(ClassDetailScreen);

  fireEvent.press(await screen.findByRole('tab', { name: 'People' }));

  await screen.findByText(currentPerson.displayName);
  expect(screen.queryByRole('button', { name: /Somsri/ })).toBeNull();
});

test('the class form refuses credits that are not a number', async () => {
  await renderAsTeacher(ClassFormScreen);

  fireEvent.changeText(await screen.findByLabelText('Credits (optional)'), 'two');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter a number')).toBeOnTheScreen();
});

test('a new class suggests its subject from its name', async () => {
  await renderAsTeacher(
    ClassFormScreen,
    { 'GET /terms': [], 'GET /homerooms': [] },
    { classId: undefined }
  );

  fireEvent.changeText(await screen.findByLabelText('Class name'), 'Physics 2');

  expect(await screen.findByDisplayValue('Physics')).toBeOnTheScreen();
});

test('a typed subject survives a change of the class name', async () => {
  await renderAsTeacher(
    ClassFormScreen,
    { 'GET /terms': [], 'GET /homerooms': [] },
    { classId: undefined }
  );
  fireEvent.changeText(await screen.findByLabelText('Subject'), 'Science');
  fireEvent(screen.getByLabelText('Subject'), 'blur');

  fireEvent.changeText(screen.getByLabelText('Class name'), 'Physics 2');

  expect(await screen.findByDisplayValue('Science')).toBeOnTheScreen();
});

test('nobody can be added until someone is chosen', async () => {
  await renderAsTeacher(AddClassMembersScreen, {}, { role: 'teacher' });

  expect(await screen.findByRole('button', { name: 'Add people' })).toBeDisabled();
});

test('a student to add is listed with room and roll number', async () => {
  const homeroom = { id: buildId(111), level: 'M2', roomNumber: 3 };
  const member = { ...classStudent, role: 'student', homeroom, rollNumber: 7 };
  const routes = { 'GET /members': buildPage([member]) };
  await renderAsTeacher(AddClassMembersScreen, routes, { role: 'student' });

  expect(await screen.findByText('M2/3 · No. 7')).toBeOnTheScreen();
});

test('closing with a student chosen asks first', async () => {
  const member = { ...classStudent, id: buildId(114), role: 'student', homeroom: null };
  const routes = { 'GET /members': buildPage([member]) };
  await renderAsTeacher(withPreviousScreen(AddClassMembersScreen), routes, { role: 'student' });
  fireEvent.press(await screen.findByRole('checkbox'));

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('closing a half-typed resource asks first', async () => {
  await renderAsTeacher(ClassResourcesScreen, { 'GET /classes/:classId/resources': [] });
  await pressButton('Add link');
  fireEvent.changeText(await screen.findByPlaceholderText('https://'), 'https://example.com');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a resource shows its site', async () => {
  const resource = { id: buildId(111), title: 'Graphs', url: 'https://www.example.com/graphs' };
  await renderAsTeacher(ClassResourcesScreen, { 'GET /classes/:classId/resources': [resource] });

  expect(await screen.findByText('example.com')).toBeOnTheScreen();
});

test('editing an announcement starts from its text', async () => {
  await renderAsTeacher(AnnouncementFormScreen, {}, { announcementId: announcement.id });

  expect(await screen.findByDisplayValue('Bring a ruler')).toBeOnTheScreen();
});

test('a web address in an announcement is a link', async () => {
  const routes = {
    'GET /announcements/:announcementId': { ...announcement, text: 'See https://example.com/a' },
  };
  await renderAsTeacher(AnnouncementScreen, routes, { announcementId: announcement.id });

  expect(await screen.findByRole('link', { name: 'https://example.com/a' })).toBeOnTheScreen();
});

test('an open announcement shows a new comment', async () => {
  const comment = { ...announcement, text: 'How long?', canDelete: false };
  const pages = [buildPage([]), buildPage([comment])];
  const { realtime } = await renderAsTeacher(
    AnnouncementScreen,
    { 'GET /announcements/:announcementId/comments': () => pages.shift() },
    { announcementId: announcement.id }
  );
  await screen.findByText('No comments yet');

  act(() => realtime.receiveEvent('notification:new'));

  expect(await screen.findByText('How long?')).toBeOnTheScreen();
});

test('a read-only announcement has no comment field', async () => {
  await renderAsTeacher(AnnouncementScreen, {}, { announcementId: announcement.id });

  await screen.findByText('Bring a ruler');

  expect(screen.queryByLabelText('Comment to the class')).toBeNull();
});

test.each([
  ['a teacher', TEACHER_ROLE, /^You’ll lose access to this class/],
  ['an admin', adminMembership, /^You can still open it as an admin/],
])(
  '%s who leaves a class is told what happens to their access',
  async (_, organisation, effect) => {
    const coTeacher = { ...currentPerson, id: buildId(111), displayName: 'Wipa' };
    await renderScreen(ClassDetailScreen, {
      organisation,
      params: { classId: mathsClass.id },
      routes: {
        'GET /classes/:classId': mathsClass,
        'GET /classes/:classId/members': { ...classRoster, teachers: [currentPerson, coTeacher] },
      },
    });
    fireEvent.press(await screen.findByRole('tab', { name: 'People' }));
    fireEvent.press(await screen.findByText(currentPerson.displayName));

    await pressButton('Leave class');

    expect(await screen.findByText(effect)).toBeOnTheScreen();
  }
);
