import { useEffect, useState } from 'react';

import type { LocalFile } from '@/adapters/files';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { useFilePicker } from '@/hooks/files/useFilePicker';
import type { QuestionImportProblem } from '@/services/api/generated/types.gen';
import { zQuestionImportPreview } from '@/services/api/generated/zod.gen';
import { postFile } from '@/services/fileTransfers';
import { createLocalFile, deleteLocalFile } from '@/services/localFiles';
import {
  createQuestion,
  EMPTY_DRAFT,
  setDraft,
  usePaperDraftStore,
  type DraftQuestion,
} from '@/store/paperDrafts';

export interface QuestionImport {
  /** The draft that holds the imported questions while they are fixed. */
  importDraftId: string;
  /** The title that the source gives, if any. */
  title: string | null;
  /** The questions as they were read, which `problems` refer to by index. */
  questions: DraftQuestion[];
  problems: QuestionImportProblem[];
}

const KEY_PROBLEM_CODES = ['missing_key', 'invalid_key', 'conflicting_keys'];
const TEXT_FIELDS = [
  'q',
  'choices',
  'passage',
  'explanation',
  'standardCode',
  'indicator',
] as const;

/** The importer's problems in `question` that no edit has touched. A new key fixes only the key. */
export const listOpenProblems = (result: QuestionImport, question: DraftQuestion) => {
  const index = result.questions.findIndex(({ id }) => id === question.id);
  const original = result.questions[index];
  const isKeyEdited = original?.answerIndex !== question.answerIndex;
  const isTextEdited = TEXT_FIELDS.some(field => original?.[field] !== question[field]);
  return result.problems.filter(
    ({ code, questionIndex }) =>
      questionIndex === index && !(KEY_PROBLEM_CODES.includes(code) ? isKeyEdited : isTextEdited)
  );
};

/** Reads pasted text or a file into a draft of its own, beside the paper's `draftId`. */
export const useQuestionImport = (draftId: string) => {
  const adapters = useAdapters();
  const pickFiles = useFilePicker();
  const { userId, orgId } = useMembership();
  const [result, setResult] = useState<QuestionImport | null>(null);
  const importDraftId = `import:${draftId}`;

  useEffect(() => () => setDraft(importDraftId, undefined), [importDraftId]);

  const createTextFile = (content: string) =>
    createLocalFile(adapters, userId, {
      name: 'pasted.txt',
      mime: 'text/plain',
      content,
      encoding: 'utf8',
    });

  const read = useApiMutation({
    invalidatesQueries: false,
    mutationFn: async (source: string | LocalFile) => {
      const file = typeof source === 'string' ? await createTextFile(source) : source;
      const path = `/orgs/${orgId}/question-imports/preview`;
      const preview = await postFile(adapters, {
        path,
        file,
        responseSchema: zQuestionImportPreview,
      });
      await deleteLocalFile(adapters, file);
      return preview;
    },
    onSuccess: preview => {
      const questions = preview.questions.map(question =>
        createQuestion({
          q: question.q,
          choices: question.choices,
          answerIndex: question.answerIndex,
          passage: question.passage ?? '',
          explanation: question.explanation ?? '',
          standardCode: question.standardCode ?? '',
          indicator: question.indicator ?? '',
        })
      );
      const { labelStyle } = usePaperDraftStore.getState()[draftId] ?? EMPTY_DRAFT;
      setDraft(importDraftId, { ...EMPTY_DRAFT, labelStyle, questions });
      setResult({ importDraftId, title: preview.title, questions, problems: preview.errors });
    },
  });

  return {
    result,
    isReading: read.isPending,
    readText: (text: string) => read.mutate(text),
    readFile: async () => {
      const [file] = await pickFiles('documents');
      if (file) read.mutate(file);
    },
    clearResult: () => setResult(null),
  };
};
