import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { TaskSummary } from '@/services/api/generated/types.gen';

import { STATUS_TONES } from './taskStyles';

export const TaskStatusBadge = ({ task: { status, needsAssignee } }: { task: TaskSummary }) => {
  const { t } = useTranslation('tasks');

  if (needsAssignee) return <Badge tone="amber" label={t('unassigned.badge')} />;
  return (
    <Badge
      tone={STATUS_TONES[status]}
      icon={status === 'approved' ? Check : undefined}
      label={t(`statuses.${status}`)}
    />
  );
};
