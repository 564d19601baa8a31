import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { ExamPaperDetail, ExamQuestionSourceOutput } from '@/services/api/generated/types.gen';

const DEFAULT_CHOICE_COUNT = 4;

/** `id` identifies the question while it is edited. The server does not store it. */
export type DraftQuestion = ExamQuestionSourceOutput & { id: string };

export interface PaperDraft extends Omit<ExamPaperDetail, 'questions' | 'isComplete'> {
  questions: DraftQuestion[];
  isDirty: boolean;
}

export const EMPTY_DRAFT: PaperDraft = {
  title: '',
  labelStyle: 'thai',
  questions: [],
  imageUrls: [],
  revision: 0,
  isDirty: false,
};

/** The papers being edited, which the editor shares with the screens that it opens. */
export const usePaperDraftStore = create<Record<string, PaperDraft | undefined>>(() => ({}));

export const usePaperDraft = (draftId: string) => usePaperDraftStore(drafts => drafts[draftId]);

export const setDraft = (draftId: string, draft: PaperDraft | undefined) =>
  usePaperDraftStore.setState({ [draftId]: draft });

export const createQuestion = (fields: Partial<ExamQuestionSourceOutput> = {}): DraftQuestion => ({
  q: '',
  choices: Array<string>(DEFAULT_CHOICE_COUNT).fill(''),
  answerIndex: null,
  passage: '',
  explanation: '',
  standardCode: '',
  indicator: '',
  ...fields,
  id: randomUUID(),
});

export const createDraft = (paper: ExamPaperDetail | null): PaperDraft =>
  paper
    ? { ...paper, questions: paper.questions.map(createQuestion), isDirty: false }
    : EMPTY_DRAFT;

export const updateDraft = (draftId: string, changes: Partial<PaperDraft>) => {
  const draft = usePaperDraftStore.getState()[draftId];
  if (draft) setDraft(draftId, { ...draft, isDirty: true, ...changes });
};

export const updateQuestions = (
  draftId: string,
  transform: (questions: DraftQuestion[]) => DraftQuestion[]
) => {
  const questions = usePaperDraftStore.getState()[draftId]?.questions ?? [];
  updateDraft(draftId, { questions: transform(questions) });
};

export const updateQuestion = (draftId: string, id: string, changes: Partial<DraftQuestion>) =>
  updateQuestions(draftId, questions =>
    questions.map(question => (question.id === id ? { ...question, ...changes } : question))
  );

export const insertQuestion = (draftId: string, index: number, question: DraftQuestion) =>
  updateQuestions(draftId, questions => [
    ...questions.slice(0, index),
    question,
    ...questions.slice(index),
  ]);

export const removeQuestion = (draftId: string, id: string) =>
  updateQuestions(draftId, questions => questions.filter(question => question.id !== id));

/** The changes that remove one choice. The key follows its choice, or is cleared with it. */
export const buildChoiceRemoval = ({ choices, answerIndex }: DraftQuestion, index: number) => ({
  choices: choices.filter((_, choiceIndex) => choiceIndex !== index),
  answerIndex:
    answerIndex === null || answerIndex === index
      ? null
      : answerIndex - Number(answerIndex > index),
});
