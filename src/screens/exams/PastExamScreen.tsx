import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/exams/FigureRow';
import { AttemptHistory } from '@/components/exams/sitting/AttemptHistory';
import { ExamCover } from '@/components/exams/sitting/ExamCover';
import { SittingRules } from '@/components/exams/sitting/SittingRules';
import { Button, Card, QueryScreen, Screen, ScrollContent, Text } from '@/components/ui';
import { usePastExamQuery } from '@/hooks/exams/useExamQueries';
import { useStartAttempt } from '@/hooks/exams/useStartAttempt';
import type { ScreenProps } from '@/routes';
import { joinDetails } from '@/utils/text';

export const PastExamScreen = ({ route }: ScreenProps<'PastExam'>) => {
  const { itemId } = route.params;
  const { t } = useTranslation(['exams', 'common']);
  const query = usePastExamQuery(itemId);
  const { openAttempt, isStarting, hasLocalAttempt } = useStartAttempt('pastExam', itemId);
  const attempts = query.data?.ownAttempts ?? [];
  const scores = attempts.flatMap(attempt => attempt.score ?? []);
  const canResume = hasLocalAttempt || attempts.some(attempt => !attempt.finishedAt);
  const startLabel = attempts.length > 0 ? t('intro.startAgain') : t('intro.start');

  return (
    <QueryScreen query={query} title={t('pastExam')}>
      {exam => (
        <Screen
          title={t('pastExam')}
          footer={
            <Button
              fill
              label={canResume ? t('intro.resume') : startLabel}
              isBusy={isStarting}
              onPress={openAttempt}
            />
          }
        >
          <ScrollContent onRefresh={query.refetch}>
            <ExamCover
              exam={exam}
              subtitle={joinDetails(
                t(`common:learningAreas.${exam.learningArea}`),
                t(`common:levels.${exam.level}`)
              )}
            />
            {!!exam.summary && <Text>{exam.summary}</Text>}
            {scores[0] !== undefined && (
              <Card>
                <FigureRow
                  figures={[
                    { value: scores[0], label: t('intro.latestScore'), tone: 'blue' },
                    { value: Math.max(...scores), label: t('intro.bestScore'), tone: 'green' },
                    { value: scores.length, label: t('intro.attempts'), tone: 'purple' },
                  ]}
                />
              </Card>
            )}
            <AttemptHistory attempts={attempts} />
            <SittingRules />
            {!!exam.source && (
              <Text variant="secondary">{t('intro.source', { source: exam.source })}</Text>
            )}
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
};
