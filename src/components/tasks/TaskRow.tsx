import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import type { TaskSummary } from '@/services/api/generated/types.gen';
import { getGivenName, joinDetails } from '@/utils/text';

import { TaskStatusBadge } from './TaskStatusBadge';
import { PRIORITY_TONES } from './taskStyles';

export const TaskRow = ({ task }: { task: TaskSummary }) => {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { userId } = useMembership();
  const { formatTime, formatPattern, getDayOffset } = useDateFormatter();
  const { dueAt, assignee } = task;

  return (
    <ListRow
      title={task.title}
      subtitle={joinDetails(
        t(`priorities.${task.priority}`),
        dueAt && (getDayOffset(dueAt) === 0 ? formatTime(dueAt) : formatPattern(dueAt, 'd MMM')),
        assignee.id === userId ? task.sourceName : getGivenName(assignee.displayName)
      )}
      leading={<IconTile icon={Flag} tone={PRIORITY_TONES[task.priority]} />}
      trailing={<TaskStatusBadge task={task} />}
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
    />
  );
};
