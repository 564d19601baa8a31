import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Badge, Column } from '@/components/ui';
import type { SubmissionSummary } from '@/services/api/generated/types.gen';

interface SubmissionBadgeProps {
  submission: SubmissionSummary | null;
  maxScore: number;
}

export const SubmissionBadge = ({ submission, maxScore }: SubmissionBadgeProps) => {
  const { t } = useTranslation('assignments');
  if (!submission) return <Badge label={t('status.notSubmitted')} />;

  return (
    <Column gap="xs" align="flex-end">
      {submission.status === 'graded' ? (
        <Badge tone="green" icon={Check} label={`${submission.score}/${maxScore}`} />
      ) : (
        <Badge tone="purple" label={t('status.submitted')} />
      )}
      {submission.late && <Badge tone="amber" icon={Clock} label={t('status.late')} />}
    </Column>
  );
};
