import AsyncStorage from '@react-native-async-storage/async-storage';
import { pressButton } from '@test/actions';
import { createFakeAdapters } from '@test/fakeServices';
import { buildSitting, classExam, examResult } from '@test/fixtures/exams';
import { currentPerson, school } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { QuestionView } from '@/components/exams/QuestionView';
import { updateAttempt } from '@/services/exams/attemptStorage';
import { storeSitting } from '@/services/exams/attemptSync';
import { useExamAttemptStore } from '@/store/examAttempts';

import { ClassExamScreen } from './ClassExamScreen';
import { ExamResultScreen } from './ExamResultScreen';
import { ExamReviewScreen } from './ExamReviewScreen';
import { ExamSittingScreen } from './ExamSittingScreen';

jest.mock('@/components/exams/QuestionView', () => ({
  QuestionView: jest.fn(jest.requireActual('@/components/exams/QuestionView').QuestionView),
}));

const sitting = buildSitting(2);
const { attemptId } = sitting;
const examParams = { classExamId: classExam.id };

const pickChoice = async name => fireEvent.press(await screen.findByRole('radio', { name }));

const renderSitting = async () => {
  const adapters = createFakeAdapters();
  adapters.fileStore.readText.mockResolvedValue(JSON.stringify(sitting));
  const identity = { userId: currentPerson.id, orgId: school.id, examId: classExam.id };
  await storeSitting(adapters, identity, sitting);
  const routes = { 'POST /exam-attempts/:id/answers': sitting };
  return renderScreen(ExamSittingScreen, { params: { attemptId }, adapters, routes });
};

beforeEach(async () => {
  await AsyncStorage.clear();
  useExamAttemptStore.setState({}, true);
});

describe('sitting', () => {
  test('a shuffled choice is sent by its original index', async () => {
    const { calls } = await renderSitting();

    await pickChoice('A. five');

    await waitFor(() => expect(calls[0].body.changes[0].choiceIndex).toBe(1));
  });

  test('changing question makes no request', async () => {
    const { calls } = await renderSitting();

    await pressButton('Next');

    expect(await screen.findByText('Sum 2')).toBeOnTheScreen();
    expect(calls).toEqual([]);
  });

  test('a timer tick does not render the question', async () => {
    await renderSitting();
    await screen.findByText('Sum 1');
    const waitForTick = async () => {
      const label = screen.getByRole('timer').props['aria-label'];
      await waitFor(() => expect(screen.queryByLabelText(label)).toBeNull());
    };
    await waitForTick();
    jest.mocked(QuestionView).mockClear();

    await waitForTick();

    expect(QuestionView).not.toHaveBeenCalled();
  });

  test('an exam that has not opened cannot be started', async () => {
    const exam = { ...classExam, phase: 'scheduled', allowedActions: [] };
    await renderScreen(ClassExamScreen, {
      params: examParams,
      routes: { 'GET /class-exams/:id': exam },
    });

    expect(await screen.findByRole('button', { name: 'Not open yet' })).toBeDisabled();
  });

  test('the intro warns when the closing time shortens the duration', async () => {
    const exam = { ...classExam, closesAt: '2027-01-11T02:02:00Z' };
    await renderScreen(ClassExamScreen, {
      params: examParams,
      routes: { 'GET /class-exams/:id': exam },
    });

    expect(await screen.findByText(/^You have 2 min.* at most$/)).toBeOnTheScreen();
  });

  test('a missed exam refers the student to the teacher', async () => {
    const exam = { ...classExam, phase: 'closed', allowedActions: [] };
    await renderScreen(ClassExamScreen, {
      params: examParams,
      routes: { 'GET /class-exams/:id': exam },
    });

    expect(await screen.findByText('Ask your teacher if you can still take it')).toBeOnTheScreen();
  });
});

describe('results', () => {
  const renderResult = (Screen, result, params = {}) =>
    renderScreen(Screen, {
      params: { attemptId, ...params },
      routes: { 'GET /exam-attempts/:id/result': result },
    });

  test('each question is marked right or wrong', async () => {
    await renderResult(ExamResultScreen, examResult);

    expect(await screen.findByRole('button', { name: 'Question 2 · Wrong' })).toBeOnTheScreen();
  });

  test('an unreleased result says that the teacher will release it', async () => {
    await renderResult(ExamResultScreen, { ...examResult, report: null });

    expect(await screen.findByText(/The teacher will release the results/)).toBeOnTheScreen();
  });

  test('reviewing wrong answers skips the right ones', async () => {
    await renderResult(ExamReviewScreen, examResult, { position: 0, isWrongOnly: true });

    expect(await screen.findByText('Because 2')).toBeOnTheScreen();
  });
});

test('a student whose time is up is told that every answer is saved', async () => {
  await renderSitting();

  await act(() => updateAttempt(attemptId, () => ({ ending: 'timeout' })));

  expect(await screen.findByText('All your answers are saved')).toBeOnTheScreen();
});
