import { useAttemptSync } from '@/hooks/exams/useAttemptSync';

export const AttemptSyncHost = () => {
  useAttemptSync();
  return null;
};
