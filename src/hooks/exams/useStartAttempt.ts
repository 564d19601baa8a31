import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { startClassExam, startPastExam } from '@/services/api/generated/sdk.gen';
import { storeSitting } from '@/services/exams/attemptSync';
import { ignoreFailure } from '@/services/session';
import { listUnsettledAttempts, useExamAttemptStore } from '@/store/examAttempts';

/** Starts an attempt, or resumes the open one. One that is on the device needs no connection. */
export const useStartAttempt = (kind: 'classExam' | 'pastExam', examId: string) => {
  const navigation = useNavigation();
  const adapters = useAdapters();
  const { userId, orgId } = useMembership();
  const localAttemptId = useExamAttemptStore(
    attempts => listUnsettledAttempts(attempts).find(attempt => attempt.examId === examId)?.id
  );

  const fetchSitting = async (id: string) => {
    const { data: sitting } =
      kind === 'classExam'
        ? await startClassExam({ path: { orgId, classExamId: examId }, body: { id } })
        : await startPastExam({ path: { orgId, itemId: examId }, body: { id } });
    if (!sitting.isFinished) await storeSitting(adapters, { userId, orgId, examId }, sitting);
    return sitting;
  };

  const start = useApiMutation({
    mutationFn: fetchSitting,
    onSuccess: ({ attemptId, isFinished }) =>
      navigation.navigate(isFinished ? 'ExamResult' : 'ExamSitting', { attemptId }),
  });

  const openAttempt = () => {
    if (!localAttemptId) return start.mutate(randomUUID());
    navigation.navigate('ExamSitting', { attemptId: localAttemptId });
    // Brings in the answers that were given on another device.
    fetchSitting(localAttemptId).catch(ignoreFailure);
  };

  return { openAttempt, isStarting: start.isPending, hasLocalAttempt: !!localAttemptId };
};
