import AsyncStorage from '@react-native-async-storage/async-storage';
import { pressButton } from '@test/actions';
import { createFakeAdapters } from '@test/fakeServices';
import {
  buildPaper,
  buildRichText,
  buildSitting,
  classExam,
  examAnalysis,
  examResult,
} from '@test/fixtures/exams';
import { buildId, buildPage, currentPerson, school } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { QuestionView } from '@/components/exams/QuestionView';
import { storeSitting } from '@/services/exams/attemptSync';
import { useExamAttemptStore } from '@/store/examAttempts';
import { createQuestion, EMPTY_DRAFT, setDraft, usePaperDraftStore } from '@/store/paperDrafts';

import { ClassExamCreateScreen } from './ClassExamCreateScreen';
import { ClassExamEditScreen } from './ClassExamEditScreen';
import { ClassExamScreen } from './ClassExamScreen';
import { ExamPaperEditorScreen } from './ExamPaperEditorScreen';
import { ExamPaperPreviewScreen } from './ExamPaperPreviewScreen';
import { ExamQuestionFormScreen } from './ExamQuestionFormScreen';
import { ExamQuestionImportScreen } from './ExamQuestionImportScreen';
import { ExamResultScreen } from './ExamResultScreen';
import { ExamReviewScreen } from './ExamReviewScreen';
import { ExamSittingScreen } from './ExamSittingScreen';
import { PastExamQuestionsScreen } from './PastExamQuestionsScreen';
import { PastExamScreen } from './PastExamScreen';

jest.mock('@/components/exams/QuestionView', () => ({
  QuestionView: jest.fn(jest.requireActual('@/components/exams/QuestionView').QuestionView),
}));

const sitting = buildSitting(2);
const { attemptId } = sitting;
const examParams = { classExamId: classExam.id };
const teacherExam = { ...classExam, allowedActions: ['viewResults', 'edit'] };
const preview = { paper: buildPaper(1), explanations: [buildRichText('Because')], problems: [[]] };

const pickChoice = async name => fireEvent.press(await screen.findByRole('radio', { name }));

const renderSitting = async () => {
  const adapters = createFakeAdapters();
  adapters.fileStore.readText.mockResolvedValue(JSON.stringify(sitting));
  const identity = { userId: currentPerson.id, orgId: school.id, examId: classExam.id };
  await storeSitting(adapters, identity, sitting);
  const routes = { 'POST /exam-attempts/:id/answers': sitting };
  return renderScreen(ExamSittingScreen, { params: { attemptId }, adapters, routes });
};

const openDraft = (...questions) => {
  setDraft('draft', { ...EMPTY_DRAFT, labelStyle: 'latin', questions });
  return { draftId: 'draft', questionId: questions[0]?.id };
};

const getDraftQuestions = () => usePaperDraftStore.getState().draft.questions;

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

  test('a past exam shows the best of its attempts', async () => {
    const { startedAt, finishedAt } = examResult;
    const ownAttempts = [40, 90].map(score => ({
      id: buildId(score),
      number: score,
      startedAt,
      finishedAt,
      score,
    }));
    const exam = { ...classExam, summary: '', source: '', level: 'M2', ownAttempts };
    await renderScreen(PastExamScreen, {
      params: { itemId: exam.id },
      routes: { 'GET /past-exams/:id': exam },
    });

    expect(await screen.findByLabelText('Best: 90')).toBeOnTheScreen();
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

describe('teaching', () => {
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

  test('an exam cannot be set without a paper', async () => {
    const routes = { 'GET /exam-papers': buildPage([]), 'GET /classes': buildPage([]) };
    await renderScreen(ClassExamCreateScreen, { params: { classId: classExam.classId }, routes });

    await pressButton('Set exam');

    expect(await screen.findByText('Choose a paper, or write a new one')).toBeOnTheScreen();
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
});

describe('authoring', () => {
  test('a new paper offers the import', async () => {
    await renderScreen(ExamPaperEditorScreen, { params: { paperId: buildId(7), isNew: true } });

    expect(await screen.findByRole('button', { name: 'Paste or import' })).toBeOnTheScreen();
  });

  test('the editor counts the questions that the server finds incomplete', async () => {
    const paper = { ...EMPTY_DRAFT, isComplete: false, questions: [createQuestion()] };
    const routes = {
      'GET /past-exams/:id/questions': paper,
      'POST /exam-papers/preview': { ...preview, problems: [['missing_key']] },
    };
    await renderScreen(PastExamQuestionsScreen, { params: { itemId: buildId(7) }, routes });

    expect(await screen.findByText('1 question isn’t complete')).toBeOnTheScreen();
  });

  test('the key follows its choice when an earlier choice is removed', async () => {
    const params = openDraft(createQuestion({ choices: ['x', 'y', 'z'], answerIndex: 2 }));
    await renderScreen(ExamQuestionFormScreen, { params });

    await pressButton('Remove choice A');

    expect(getDraftQuestions()[0]).toMatchObject({ choices: ['y', 'z'], answerIndex: 1 });
  });

  test('editing a shared passage edits it for the questions that share it', async () => {
    const params = openDraft(
      ...['Tale', 'Tale', 'Poem'].map(passage => createQuestion({ passage }))
    );
    await renderScreen(ExamQuestionFormScreen, { params });

    fireEvent.changeText(await screen.findByLabelText('Passage'), 'Fable');

    expect(getDraftQuestions().map(({ passage }) => passage)).toEqual(['Fable', 'Fable', 'Poem']);
  });

  test('the preview reveals the explanation after an answer', async () => {
    const params = openDraft(createQuestion({ answerIndex: 0 }));
    await renderScreen(ExamPaperPreviewScreen, {
      params,
      routes: { 'POST /exam-papers/preview': preview },
    });

    await pickChoice('B. five');

    expect(await screen.findByText('Because')).toBeOnTheScreen();
  });

  test('an import problem is shown with its line', async () => {
    const adapters = createFakeAdapters();
    const problem = {
      lineNumber: 3,
      code: 'unsupported_question_type',
      questionIndex: null,
      excerpt: '',
    };
    const body = JSON.stringify({ questions: [], errors: [problem] });
    adapters.fileStore.uploadFile.mockResolvedValue({ status: 200, body });
    await renderScreen(ExamQuestionImportScreen, { params: openDraft(), adapters });

    fireEvent.changeText(await screen.findByLabelText('Or paste the paper'), 'Write an essay {}');
    await pressButton('Read questions');

    expect(await screen.findByText(/Line 3: Not a single-answer question/)).toBeOnTheScreen();
  });
});
