import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScrollContent } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import { syncAttempt } from '@/services/exams/attemptSync';
import { listUnsentChanges, useExamAttemptStore } from '@/store/examAttempts';

/** An attempt that has ended on the device, until the server has it. */
export const EndedAttempt = ({ attemptId }: { attemptId: string }) => {
  const { t } = useTranslation(['exams', 'common']);
  const adapters = useAdapters();
  const attempt = useExamAttemptStore(attempts => attempts[attemptId]);
  if (!attempt) return null;
  const unsentCount = listUnsentChanges(attempt).length;
  const progress =
    attempt.ending === 'timeout' && unsentCount === 0 ? (
      <EmptyState
        icon={CloudCheck}
        tone="green"
        title={t('ended.savedTitle')}
        message={t('ended.savedMessage')}
      />
    ) : (
      <EmptyState icon={CloudUpload} title={t('ended.sending')} />
    );

  return (
    <Screen
      variant="modal"
      title={attempt.ending === 'timeout' ? t('ended.timeUp') : t('submit.action')}
      offlineMessage={null}
    >
      <ScrollContent>
        {attempt.hasSyncFailed && !attempt.isSettled ? (
          <EmptyState
            icon={CloudOff}
            tone="amber"
            title={t('ended.waitingTitle')}
            message={
              unsentCount > 0 ? t('ended.unsent', { count: unsentCount }) : t('ended.allSent')
            }
            action={{
              label: t('common:retry'),
              icon: RefreshCw,
              onPress: () => syncAttempt(adapters, attemptId),
            }}
          />
        ) : (
          progress
        )}
      </ScrollContent>
    </Screen>
  );
};
