import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ChipFilter,
  Column,
  EmptyState,
  PaginatedList,
  Text,
} from '@/components/ui';
import { usePaperPreviewQuery } from '@/hooks/exams/usePaperPreviewQuery';
import { listOpenProblems, type QuestionImport } from '@/hooks/exams/useQuestionImport';
import type { QuestionImportProblem } from '@/services/api/generated/types.gen';
import {
  EMPTY_DRAFT,
  updateQuestion,
  usePaperDraft,
  type DraftQuestion,
} from '@/store/paperDrafts';

import { ImportedQuestionCard, type ProblemNote } from './ImportedQuestionCard';
import { removeQuestionWithUndo } from './removeQuestionWithUndo';

const PROBLEM_PAGE_SIZE = 5;

/** Each imported question with its problems, which can be fixed here. */
export const ImportReview = ({ result }: { result: QuestionImport }) => {
  const { importDraftId: draftId } = result;
  const { t } = useTranslation(['exams', 'common']);
  const navigation = useNavigation();
  const draft = usePaperDraft(draftId) ?? EMPTY_DRAFT;
  const { query, getQuestionPreview } = usePaperPreviewQuery(draft);
  const [isFiltered, setIsFiltered] = useState(false);
  const [shownProblemCount, setShownProblemCount] = useState(PROBLEM_PAGE_SIZE);
  const fileProblems = result.problems.filter(problem => problem.questionIndex === null);

  const describeProblem = ({ code, lineNumber, excerpt }: QuestionImportProblem): ProblemNote => ({
    title: t('import.problemAtLine', { line: lineNumber, problem: t(`problems.${code}`) }),
    message: excerpt,
  });

  const listNotes = (question: DraftQuestion): ProblemNote[] => {
    const imported = listOpenProblems(result, question);
    const remaining = getQuestionPreview(question.id).problems.filter(
      code => !imported.some(problem => problem.code === code)
    );
    return [
      ...imported.map(describeProblem),
      ...remaining.map(code => ({ title: t(`problems.${code}`) })),
    ];
  };

  const entries = draft.questions.map((question, index) => ({
    question,
    number: index + 1,
    notes: listNotes(question),
  }));
  const problemEntries = entries.filter(entry => entry.notes.length > 0);
  const items = isFiltered && problemEntries.length > 0 ? problemEntries : entries;

  const header = (
    <Column>
      {fileProblems.slice(0, shownProblemCount).map((problem, index) => (
        <Banner key={index} tone="red" icon={CircleAlert} {...describeProblem(problem)} />
      ))}
      {fileProblems.length > shownProblemCount && (
        <Button
          variant="link"
          isCompact
          label={t('import.moreProblems', { count: fileProblems.length - shownProblemCount })}
          onPress={() => setShownProblemCount(shownProblemCount + 10 * PROBLEM_PAGE_SIZE)}
        />
      )}
      {problemEntries.length > 0 && (
        <ChipFilter
          value={isFiltered}
          onChange={setIsFiltered}
          options={[
            { value: false, label: `${t('common:all')} ${entries.length}` },
            { value: true, label: `${t('import.needsFixing')} ${problemEntries.length}` },
          ]}
        />
      )}
      {entries.length > 0 && <Text variant="secondary">{t('import.keyHint')}</Text>}
    </Column>
  );

  return (
    <PaginatedList
      // With no question there is nothing to render, and so no request to wait for.
      query={{ ...query, data: entries.length > 0 ? query.data : null, items }}
      header={header}
      getKey={entry => entry.question.id}
      emptyState={
        <EmptyState
          icon={SearchX}
          tone="gray"
          title={t('problems.no_questions')}
          message={t('import.formats')}
        />
      }
      renderItem={entry => {
        const questionId = entry.question.id;
        return (
          <ImportedQuestionCard
            {...entry}
            labelStyle={draft.labelStyle}
            rendered={getQuestionPreview(questionId).rendered}
            onSetKey={answerIndex => updateQuestion(draftId, questionId, { answerIndex })}
            onEdit={() => navigation.navigate('ExamQuestionForm', { draftId, questionId })}
            onRemove={() => removeQuestionWithUndo(draftId, entry.question, entry.number - 1)}
          />
        );
      }}
    />
  );
};
