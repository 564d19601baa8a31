import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui';

interface GradingProgressBarProps {
  studentCount: number;
  gradedCount: number;
  waitingCount: number;
}

export const GradingProgressBar = ({
  studentCount,
  gradedCount,
  waitingCount,
}: GradingProgressBarProps) => {
  const { t } = useTranslation('assignments');

  return (
    <ProgressBar
      height={8}
      label={t('progress', { studentCount, gradedCount, waitingCount })}
      segments={[
        { fraction: gradedCount / studentCount, tone: 'green' },
        { fraction: waitingCount / studentCount, tone: 'amber' },
      ]}
    />
  );
};
