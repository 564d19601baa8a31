import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EndedAttempt } from '@/components/exams/sitting/EndedAttempt';
import { RunningAttempt } from '@/components/exams/sitting/RunningAttempt';
import { QueryScreen } from '@/components/ui';
import { useStoredSittingQuery } from '@/hooks/exams/useStoredSitting';
import type { ScreenProps } from '@/routes';
import { useExamAttemptStore } from '@/store/examAttempts';

export const ExamSittingScreen = ({ navigation, route }: ScreenProps<'ExamSitting'>) => {
  const { attemptId } = route.params;
  const { t } = useTranslation('exams');
  const query = useStoredSittingQuery(attemptId);
  const isSettled = useExamAttemptStore(attempts => !!attempts[attemptId]?.isSettled);
  const hasEnded = useExamAttemptStore(attempts => !!attempts[attemptId]?.ending) || isSettled;

  useEffect(() => {
    if (isSettled) navigation.replace('ExamResult', { attemptId });
  }, [attemptId, isSettled, navigation]);

  if (hasEnded) return <EndedAttempt attemptId={attemptId} />;
  return (
    <QueryScreen query={query} variant="modal" title={t('exam')}>
      {sitting => <RunningAttempt sitting={sitting} />}
    </QueryScreen>
  );
};
