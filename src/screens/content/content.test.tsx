import AsyncStorage from '@react-native-async-storage/async-storage';
import { pressButton } from '@test/actions';
import { createFakeAdapters } from '@test/fakeServices';
import {
  articleLesson,
  lessonSummary,
  videoLesson,
  workspaceOverview,
} from '@test/fixtures/content';
import { examResult } from '@test/fixtures/exams';
import { buildId, buildPage, currentPerson } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AssignLessonsScreen } from './AssignLessonsScreen';
import { LessonAssignmentScreen } from './LessonAssignmentScreen';
import { LessonBrowseScreen } from './LessonBrowseScreen';
import { LessonCatalogueScreen } from './LessonCatalogueScreen';
import { LessonDownloadsScreen } from './LessonDownloadsScreen';
import { LessonScreen } from './LessonScreen';
import { LessonSuggestionsScreen } from './LessonSuggestionsScreen';
import { MyLessonsScreen } from './MyLessonsScreen';

const params = { itemId: lessonSummary.id };
const baseRoutes = {
  'GET /curriculum-standards': [],
  'GET /content-workspace': workspaceOverview,
  'PUT /lessons/:itemId/progress': undefined,
};

const renderWithRoutes = (Screen, routes, options = {}) =>
  renderScreen(Screen, { params, ...options, routes: { ...baseRoutes, ...routes } });

beforeEach(() => AsyncStorage.clear());

const renderCatalogue = async () => {
  await renderWithRoutes(LessonCatalogueScreen, {
    'GET /lesson-catalogue': {
      ownLevel: 'M2',
      inProgress: [{ ...lessonSummary, progressFraction: 0.6 }],
    },
    'GET /lesson-suggestions': [],
    'GET /lessons': buildPage([]),
  });
};

test('the catalogue opens on the student’s level', async () => {
  await renderCatalogue();

  expect(await screen.findByRole('button', { name: 'Level: M2' })).toBeOnTheScreen();
});

test('the catalogue offers the lesson to continue', async () => {
  await renderCatalogue();

  expect(await screen.findByText('4 min left')).toBeOnTheScreen();
});

test('an area lists its lessons under their unit', async () => {
  await renderWithRoutes(
    LessonBrowseScreen,
    { 'GET /lessons': buildPage([lessonSummary]), 'GET /lesson-subjects': ['Maths'] },
    { params: { learningArea: 'mathematics', level: 'M2' } }
  );

  expect(await screen.findByRole('heading', { name: 'Geometry' })).toBeOnTheScreen();
});

test('a bookmarked lesson that was withdrawn is marked', async () => {
  await renderWithRoutes(
    MyLessonsScreen,
    { 'GET /my-lessons': buildPage([{ ...lessonSummary, isAvailable: false }]) },
    { params: { studyList: 'bookmarked' } }
  );

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

test('a suggestion shows the result that caused it', async () => {
  await renderWithRoutes(LessonSuggestionsScreen, {
    'GET /lesson-suggestions': [
      { standardCode: 'ค 1.1', correctCount: 1, questionCount: 4, lesson: lessonSummary },
    ],
  });

  expect(await screen.findByText('ค 1.1 · 1/4 right')).toBeOnTheScreen();
});

test('the downloads screen explains how to save a lesson', async () => {
  await renderWithRoutes(LessonDownloadsScreen, {});

  expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
});

test('finishing an article sends the finish', async () => {
  const { calls } = await renderWithRoutes(LessonScreen, { 'GET /lessons/:itemId': articleLesson });

  await pressButton('Finish');

  await waitFor(() =>
    expect(calls.map(call => call.body)).toContainEqual(
      expect.objectContaining({ fraction: 1, isFinished: true })
    )
  );
});

test('a teacher can finish an article', async () => {
  await renderWithRoutes(LessonScreen, {
    'GET /lessons/:itemId': { ...articleLesson, allowedActions: ['trackProgress', 'assign'] },
  });

  expect(await screen.findByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

describe('a past exam', () => {
  const renderPastExam = (ownAttempts, routes = {}) =>
    renderWithRoutes(LessonScreen, {
      'GET /lessons/:itemId': { ...articleLesson, kind: 'pastExam', allowedActions: [] },
      'GET /past-exams/:itemId': { ownAttempts },
      ...routes,
    });
  const buildAttempt = score => ({
    id: buildId(score),
    number: score,
    startedAt: examResult.startedAt,
    finishedAt: examResult.finishedAt,
    score,
  });

  test('starts from its lesson screen', async () => {
    const startAttempt = jest.fn(() => new Promise(() => undefined));
    await renderPastExam([], { 'POST /past-exams/:itemId/attempts': startAttempt });

    await pressButton('Start exam');

    await waitFor(() => expect(startAttempt).toHaveBeenCalledTimes(1));
  });

  test('shows the best of its attempts', async () => {
    await renderPastExam([40, 90].map(buildAttempt));

    expect(await screen.findByLabelText('Best: 90')).toBeOnTheScreen();
  });

  test('offers to continue an open attempt', async () => {
    await renderPastExam([{ ...buildAttempt(1), finishedAt: null, score: null }]);

    expect(await screen.findByRole('button', { name: 'Continue exam' })).toBeOnTheScreen();
  });
});

test('a video streams with the bearer token from its resume point', async () => {
  const VideoPlayer = jest.fn(() => null);
  await renderWithRoutes(
    LessonScreen,
    { 'GET /lessons/:itemId': videoLesson },
    { adapters: createFakeAdapters({ VideoPlayer }) }
  );

  await pressButton('Resume from 2:30');

  expect(VideoPlayer.mock.lastCall[0]).toMatchObject({
    uri: 'http://localhost/files/video',
    headers: { Authorization: 'Bearer token' },
    startSeconds: 150,
  });
});

const failDownload = async () => {
  const { adapters } = await renderWithRoutes(LessonScreen, {
    'GET /lessons/:itemId': videoLesson,
  });
  adapters.fileStore.downloadFile.mockRejectedValue(new Error('connection lost'));

  await pressButton('Save offline');
  return adapters;
};

test('a failed download offers a retry', async () => {
  await failDownload();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a failed download leaves no files', async () => {
  const adapters = await failDownload();

  await screen.findByRole('button', { name: 'Retry' });

  expect(adapters.fileStore.deleteDirectory).toHaveBeenCalledTimes(1);
});

test('a withdrawn lesson says that progress is kept', async () => {
  await renderWithRoutes(LessonScreen, {
    'GET /lessons/:itemId': { ...articleLesson, isAvailable: false, content: null },
  });

  expect(await screen.findByText(/Your progress is kept/)).toBeOnTheScreen();
});

test('assigning needs a class', async () => {
  await renderWithRoutes(AssignLessonsScreen, {
    'GET /lessons/:itemId': articleLesson,
    'GET /classes': buildPage([]),
  });

  await pressButton('Assign');

  expect(await screen.findByText('Choose at least one class')).toBeOnTheScreen();
});

const renderTracker = () => {
  const buildProgress = (number, finishedAt) => ({
    student: { ...currentPerson, id: buildId(number), rollNumber: number },
    fraction: 0,
    finishedAt,
  });
  const assignment = {
    id: buildId(510),
    classId: buildId(511),
    className: 'Maths 4',
    level: 'M2',
    roomNumber: 1,
    unit: '',
    dueAt: null,
    lesson: lessonSummary,
    students: [buildProgress(1, '2027-01-11T02:00:00Z'), buildProgress(2, null)],
    canManage: true,
  };
  return renderWithRoutes(
    LessonAssignmentScreen,
    { 'GET /lesson-assignments/:id': assignment },
    { params: { lessonAssignmentId: assignment.id } }
  );
};

test('the tracker counts the students who have finished', async () => {
  await renderTracker();

  expect(await screen.findByText('1 of 2 finished')).toBeOnTheScreen();
});

test('closing an edited schedule asks first', async () => {
  await renderTracker();
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByLabelText('Unit (optional)'), 'Triangles');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
