import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { TaskStatus } from '@/services/api/generated/types.gen';

import { STATUS_TONES } from './taskStyles';

export const TaskStatusBadge = ({ status }: { status: TaskStatus }) => {
  const { t } = useTranslation('tasks');

  return (
    <Badge
      tone={STATUS_TONES[status]}
      icon={status === 'approved' ? Check : undefined}
      label={t(`statuses.${status}`)}
    />
  );
};
