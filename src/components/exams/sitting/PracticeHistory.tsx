import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/exams/FigureRow';
import { Card, QueryView } from '@/components/ui';
import { usePastExamQuery } from '@/hooks/exams/useExamQueries';
import type { ExamAttemptSummary } from '@/services/api/generated/types.gen';

import { AttemptHistory } from './AttemptHistory';

/** `attempts` are newest first. */
const ScoreSummary = ({ attempts }: { attempts: ExamAttemptSummary[] }) => {
  const { t } = useTranslation('exams');
  const scores = attempts.flatMap(attempt => attempt.score ?? []);
  if (scores[0] === undefined) return null;

  return (
    <Card>
      <FigureRow
        figures={[
          { value: scores[0], label: t('intro.latestScore'), tone: 'blue' },
          { value: Math.max(...scores), label: t('intro.bestScore'), tone: 'green' },
          { value: scores.length, label: t('intro.attempts'), tone: 'purple' },
        ]}
      />
    </Card>
  );
};

/** The reader's scores and attempts at a past exam. */
export const PracticeHistory = ({ itemId }: { itemId: string }) => (
  <QueryView query={usePastExamQuery(itemId)} skeleton={null}>
    {({ ownAttempts }) => (
      <>
        <ScoreSummary attempts={ownAttempts} />
        <AttemptHistory attempts={ownAttempts} />
      </>
    )}
  </QueryView>
);
