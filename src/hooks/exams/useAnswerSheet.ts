import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useAdapters } from '@/hooks/app/useServices';
import type { ExamSitting } from '@/services/api/generated/types.gen';
import { updateAttempt } from '@/services/exams/attemptStorage';
import { endAttempt, recordAnswer } from '@/services/exams/attemptSync';
import { listUnsentChanges, useExamAttemptStore } from '@/store/examAttempts';
import { askConfirmation } from '@/store/feedback';
import { toggleItem } from '@/utils/collections';
import { formatNumberRanges, UNANSWERED } from '@/utils/examQuestions';
import { playLightHaptic } from '@/utils/haptics';

const MAX_NAMED_QUESTIONS = 30;

export interface SheetEntry {
  number: number;
  questionIndex: number;
  answer: number;
  isFlagged: boolean;
  isUnsent: boolean;
}

const formatQuestionNumbers = (entries: SheetEntry[]) => {
  const numbers = entries.slice(0, MAX_NAMED_QUESTIONS).map(entry => entry.number);
  return formatNumberRanges(numbers) + (entries.length > MAX_NAMED_QUESTIONS ? ', …' : '');
};

/** A running attempt's answers in display order, and the student's actions on them. */
export const useAnswerSheet = ({ attemptId, questionOrder }: ExamSitting) => {
  const { t } = useTranslation('exams');
  const adapters = useAdapters();
  // Leaves out the clock, whose checkpoints must not render the screen.
  const sheet = useExamAttemptStore(
    useShallow(({ [attemptId]: attempt }) => {
      if (!attempt) return undefined;
      const { answers, sequences, sentSequences, flaggedIndexes, position, hasSyncFailed } =
        attempt;
      return { answers, sequences, sentSequences, flaggedIndexes, position, hasSyncFailed };
    })
  );
  const unsentIndexes = sheet ? listUnsentChanges(sheet).map(change => change.questionIndex) : [];
  const entries = questionOrder.map<SheetEntry>((questionIndex, position) => ({
    number: position + 1,
    questionIndex,
    answer: sheet?.answers[questionIndex] ?? UNANSWERED,
    isFlagged: !!sheet?.flaggedIndexes.includes(questionIndex),
    isUnsent: unsentIndexes.includes(questionIndex),
  }));
  const unanswered = entries.filter(entry => entry.answer === UNANSWERED);
  const flagged = entries.filter(entry => entry.isFlagged);

  const confirmSubmit = async () => {
    const lines = [
      unanswered.length > 0
        ? t('submit.unanswered', {
            count: unanswered.length,
            numbers: formatQuestionNumbers(unanswered),
          })
        : t('submit.allAnswered'),
      flagged.length > 0 && t('submit.flagged', { numbers: formatQuestionNumbers(flagged) }),
      t('submit.final'),
    ];
    const isConfirmed = await askConfirmation({
      title: t('submit.title'),
      message: lines.filter(Boolean).join('\n'),
      confirmLabel: t('submit.action'),
      cancelLabel: t('submit.cancel'),
    });
    if (!isConfirmed) return;
    playLightHaptic();
    await endAttempt(adapters, attemptId, 'submitted');
  };

  return {
    entries,
    position: sheet?.position ?? 0,
    answeredCount: entries.length - unanswered.length,
    unsentCount: unsentIndexes.length,
    hasSyncFailed: !!sheet?.hasSyncFailed,
    confirmSubmit,
    setPosition: (position: number) => void updateAttempt(attemptId, () => ({ position })),
    setAnswer: (questionIndex: number, choiceIndex: number) => {
      playLightHaptic();
      void recordAnswer(adapters, attemptId, questionIndex, choiceIndex);
    },
    toggleFlag: (questionIndex: number) =>
      void updateAttempt(attemptId, ({ flaggedIndexes }) => ({
        flaggedIndexes: toggleItem(flaggedIndexes, questionIndex),
      })),
  };
};
