import { pressButton } from '@test/actions';
import { classExam, examAnalysis } from '@test/fixtures/exams';
import { buildId, buildPage, currentPerson } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { withPreviousScreen } from '@test/withPreviousScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ClassExamCreateScreen } from './ClassExamCreateScreen';
import { ClassExamEditScreen } from './ClassExamEditScreen';
import { ClassExamScreen } from './ClassExamScreen';

const examParams = { classExamId: classExam.id };
const teacherExam = {
  ...classExam,
  allowedActions: ['viewResults', 'edit', 'editDurationAndShuffling'],
};
const paperSummary = {
  id: buildId(8),
  questionCount: 1,
  isComplete: true,
  updatedAt: classExam.opensAt,
};
const taker = {
  student: { ...currentPerson, rollNumber: 1 },
  status: 'inProgress',
  attemptCount: 1,
  answeredCount: 10,
  deadlineAt: null,
  finishedAt: null,
  countingAttemptId: null,
  score: null,
  extraMinutes: 0,
  canAllowRetake: false,
  hasUnusedRetake: false,
  lateAnswers: null,
};

test.each([
  ['Results', '0 to 9: 1 student'],
  ['Questions', 'Key A · p 0.50 · r 1.00'],
])('the %s tab shows the analysis', async (name, expected) => {
  const routes = {
    'GET /class-exams/:id': teacherExam,
    'GET /class-exams/:id/progress': { questionCount: 1, takers: [] },
    'GET /class-exams/:id/analysis': examAnalysis,
  };
  await renderScreen(ClassExamScreen, { params: examParams, routes });

  fireEvent.press(await screen.findByRole('tab', { name }));

  await waitFor(() =>
    expect(screen.queryByLabelText(expected) ?? screen.queryByText(expected)).toBeOnTheScreen()
  );
});

test('a student’s progress includes a voided question', async () => {
  const routes = {
    'GET /class-exams/:id': { ...teacherExam, questionCount: 9 },
    'GET /class-exams/:id/progress': { questionCount: 10, takers: [taker] },
  };
  await renderScreen(ClassExamScreen, { params: examParams, routes });

  fireEvent.press(await screen.findByText(currentPerson.displayName));

  expect(await screen.findByText('Answered 10 of 10')).toBeOnTheScreen();
});

test('a teacher cancels a retake that has not been started', async () => {
  const revokeRetake = jest.fn();
  const absentTaker = { ...taker, status: 'notStarted', attemptCount: 0, hasUnusedRetake: true };
  const routes = {
    'GET /class-exams/:id': teacherExam,
    'GET /class-exams/:id/progress': { questionCount: 10, takers: [absentTaker] },
    'DELETE /class-exams/:id/students/:studentId/retake': revokeRetake,
  };
  await renderScreen(ClassExamScreen, { params: examParams, routes });
  fireEvent.press(await screen.findByText(currentPerson.displayName));

  await pressButton('Cancel the retake');
  await pressButton('Cancel retake');

  await waitFor(() => expect(revokeRetake).toHaveBeenCalledTimes(1));
});

test('an exam cannot be set without a paper', async () => {
  const routes = { 'GET /exam-papers': buildPage([]), 'GET /classes': buildPage([]) };
  await renderScreen(ClassExamCreateScreen, { params: { classId: classExam.classId }, routes });

  await pressButton('Set exam');

  expect(await screen.findByText('Choose a paper, or write a new one')).toBeOnTheScreen();
});

test('the empty list of papers offers a new one', async () => {
  const routes = { 'GET /exam-papers': buildPage([]), 'GET /classes': buildPage([]) };
  await renderScreen(ClassExamCreateScreen, { params: { classId: classExam.classId }, routes });

  await pressButton(/^Paper:/);

  await screen.findByText('You have no papers yet');
  // The form has one, under the sheet.
  expect(screen.getAllByText('New paper', { includeHiddenElements: true })).toHaveLength(2);
});

const renderMidtermForm = async () => {
  const paper = { ...paperSummary, title: 'Maths midterm' };
  const routes = {
    'GET /exam-papers': buildPage([paper]),
    'GET /classes': buildPage([]),
    'POST /class-exams': [],
  };
  const params = { classId: classExam.classId };
  const { calls } = await renderScreen(ClassExamCreateScreen, { params, routes });
  await pressButton(/^Paper:/);
  await pressButton(/^Maths midterm/);
  return () => calls.find(call => call.route === 'POST /class-exams')?.body;
};

test('an exam titled midterm counts towards the midterm', async () => {
  const getSentExam = await renderMidtermForm();

  await pressButton('Set exam');

  await waitFor(() => expect(getSentExam()).toMatchObject({ gradePart: 'midterm' }));
});

test('the teacher’s choice of part overrides the title', async () => {
  const getSentExam = await renderMidtermForm();

  await pressButton('Counts towards: Midterm');
  fireEvent.press(await screen.findByRole('radio', { name: 'Coursework, by its date' }));
  await pressButton('Set exam');

  await waitFor(() => expect(getSentExam()).toMatchObject({ gradePart: null }));
});

test('a duration of zero is refused at its field', async () => {
  await renderScreen(ClassExamEditScreen, {
    params: examParams,
    routes: { 'GET /class-exams/:id': teacherExam },
  });

  fireEvent.changeText(await screen.findByLabelText('Duration (minutes)'), '0');
  await pressButton('Save');

  expect(await screen.findByText('Enter 1 or more')).toBeOnTheScreen();
});

test('a started exam offers no duration or shuffling field', async () => {
  const startedExam = { ...teacherExam, allowedActions: ['viewResults', 'edit'] };

  await renderScreen(ClassExamEditScreen, {
    params: examParams,
    routes: { 'GET /class-exams/:id': startedExam },
  });

  await screen.findByLabelText('Attempts');
  expect(screen.queryAllByLabelText(/^(Duration|Shuffle)/)).toEqual([]);
});

describe('an unsaved duration, once a student has started', () => {
  const updateRoute = 'PUT /class-exams/:id';
  const storedExam = { ...teacherExam, durationMinutes: 30 };

  const typeDurationBeforeStart = async duration => {
    let exam = storedExam;
    const { calls, queryClient } = await renderScreen(withPreviousScreen(ClassExamEditScreen), {
      params: examParams,
      routes: { 'GET /class-exams/:id': () => exam, [updateRoute]: storedExam },
    });
    fireEvent.changeText(await screen.findByLabelText('Duration (minutes)'), duration);
    exam = { ...storedExam, allowedActions: ['viewResults', 'edit'] };
    await act(() => queryClient.invalidateQueries());
    await screen.findByText(/^Duration and shuffling can’t change/);
    return calls;
  };

  test('is not shown', async () => {
    await typeDurationBeforeStart('45');

    expect(screen.getByText(/^30 min/)).toBeOnTheScreen();
  });

  test.each(['45', ''])('is not sent: "%s"', async duration => {
    const calls = await typeDurationBeforeStart(duration);

    await pressButton('Save');

    await waitFor(() =>
      expect(calls.find(call => call.route === updateRoute)?.body.durationMinutes).toBe(30)
    );
  });
});
