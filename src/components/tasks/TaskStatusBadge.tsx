import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { TaskSummary } from '@/services/api/generated/types.gen';

import { STATUS_TONES } from './taskStyles';

export const TaskStatusBadge = ({ task }: { task: TaskSummary }) => {
  const { t } = useTranslation('tasks');
  const { status, needsAssignee, isPersonal } = task;

  if (needsAssignee) return <Badge tone="amber" label={t('unassigned.badge')} />;
  return (
    <Badge
      tone={STATUS_TONES[status]}
      icon={status === 'approved' ? Check : undefined}
      label={isPersonal && status === 'approved' ? t('done') : t(`statuses.${status}`)}
    />
  );
};
