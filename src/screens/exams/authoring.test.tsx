import AsyncStorage from '@react-native-async-storage/async-storage';
import { pressAndroidBack, pressButton } from '@test/actions';
import { createFakeAdapters } from '@test/fakeServices';
import { buildPaper, buildRichText } from '@test/fixtures/exams';
import { buildId } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { withPreviousScreen } from '@test/withPreviousScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  createQuestion,
  EMPTY_DRAFT,
  setDraft,
  updateDraft,
  usePaperDraftStore,
} from '@/store/paperDrafts';

import { ExamPaperEditorScreen } from './ExamPaperEditorScreen';
import { ExamPaperPreviewScreen } from './ExamPaperPreviewScreen';
import { ExamQuestionFormScreen } from './ExamQuestionFormScreen';
import { ExamQuestionImportScreen } from './ExamQuestionImportScreen';
import { PastExamQuestionsScreen } from './PastExamQuestionsScreen';

const preview = { paper: buildPaper(1), explanations: [buildRichText('Because')], problems: [[]] };

const openDraft = (...questions) => {
  setDraft('draft', { ...EMPTY_DRAFT, labelStyle: 'latin', questions });
  return { draftId: 'draft', questionId: questions[0]?.id };
};

const getDraftQuestions = () => usePaperDraftStore.getState().draft.questions;

beforeEach(() => AsyncStorage.clear());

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
  const params = openDraft(...['Tale', 'Tale', 'Poem'].map(passage => createQuestion({ passage })));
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

  fireEvent.press(await screen.findByRole('radio', { name: 'B. five' }));

  expect(await screen.findByText('Because')).toBeOnTheScreen();
});

const importText = async (params, response) => {
  const adapters = createFakeAdapters();
  const body = JSON.stringify({ title: null, questions: [], errors: [], ...response });
  adapters.fileStore.uploadFile.mockResolvedValue({ status: 200, body });
  const routes = { 'POST /exam-papers/preview': preview };
  await renderScreen(withPreviousScreen(ExamQuestionImportScreen), { params, adapters, routes });
  fireEvent.changeText(await screen.findByLabelText('Or paste the paper'), 'A paper');
  await pressButton('Read questions');
};

test('an import problem is shown with its line', async () => {
  const code = 'unsupported_question_type';

  await importText(openDraft(), {
    errors: [{ lineNumber: 3, code, questionIndex: null, excerpt: '' }],
  });

  expect(await screen.findByText(/Line 3: Not a single-answer question/)).toBeOnTheScreen();
});

describe('an imported indicator', () => {
  const tags = { standardCode: 'ค 1.1', indicator: 'ป.1/2' };
  const question = { ...createQuestion({ answerIndex: 0, ...tags }), lineNumber: 2 };

  test('is shown in the review', async () => {
    await importText(openDraft(), { questions: [question] });

    expect(await screen.findByText('ค 1.1 · ป.1/2')).toBeOnTheScreen();
  });

  test('is added to the paper', async () => {
    await importText(openDraft(), { questions: [question] });

    await pressButton('Add 1 question');

    expect(getDraftQuestions()[0]).toMatchObject(tags);
  });
});

test('leaving out an imported question can be undone', async () => {
  const question = { ...createQuestion({ answerIndex: 0 }), lineNumber: 2 };
  await importText(openDraft(), { questions: [question] });
  await pressButton('Leave out question 1');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Add 1 question' })).toBeOnTheScreen();
});

test.each([
  ['', 'Imported title'],
  ['Typed title', 'Typed title'],
])('a paper titled "%s" is titled "%s" after an import', async (title, expected) => {
  const params = openDraft();
  updateDraft('draft', { title });
  const question = { ...createQuestion({ answerIndex: 0 }), lineNumber: 2 };
  await importText(params, { title: 'Imported title', questions: [question] });

  await pressButton('Add 1 question');

  expect(usePaperDraftStore.getState().draft.title).toBe(expected);
});

if (Platform.OS === 'android') {
  test('Back returns from the review to the pasted text', async () => {
    await importText(openDraft(), {});
    await screen.findByText('No questions found');

    await pressAndroidBack();

    expect(await screen.findByDisplayValue('A paper')).toBeOnTheScreen();
  });
}
