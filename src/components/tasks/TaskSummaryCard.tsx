import { isPast } from 'date-fns';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import Plug from 'lucide-react-native/icons/plug';
import { useTranslation } from 'react-i18next';

import { FileList } from '@/components/files/FileList';
import {
  Avatar,
  Badge,
  Card,
  Column,
  Icon,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  Text,
} from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { TaskDetail } from '@/services/api/generated/types.gen';
import { openExternalLink } from '@/services/externalLinks';

import { TaskStatusBadge } from './TaskStatusBadge';
import { PRIORITY_TONES } from './taskStyles';

/** The note and files that wait for a decision. A long history would leave them off screen. */
const PendingSubmission = ({ task }: { task: TaskDetail }) => {
  const { t } = useTranslation('tasks');
  const submission = task.events.filter(event => event.kind === 'submit').pop();
  if (task.status !== 'submitted' || !submission) return null;
  if (!submission.text && submission.files.length === 0) return null;

  return (
    <Card>
      <Column testID="pending-submission" gap="xs">
        <Text variant="label" color="purple">
          {t('submit.pending')}
        </Text>
        {!!submission.text && <Text selectable>{submission.text}</Text>}
        <FileList files={submission.files} />
      </Column>
    </Card>
  );
};

export const TaskSummaryCard = ({ task }: { task: TaskDetail }) => {
  const { t } = useTranslation('tasks');
  const { formatDayAndTime } = useDateFormatter();
  const { dueAt, sourceName, sourceUrl } = task;
  const isOverdue = !!dueAt && isPast(dueAt) && !['submitted', 'approved'].includes(task.status);

  return (
    <>
      <Card>
        <Row gap="sm" wrap>
          <TaskStatusBadge task={task} />
          <Badge
            tone={PRIORITY_TONES[task.priority]}
            icon={Flag}
            label={t(`priorities.${task.priority}`)}
          />
        </Row>
        <Text variant="header" selectable>
          {task.title}
        </Text>
        {!!task.description && <Text selectable>{task.description}</Text>}
        <FileList files={task.attachments} />
      </Card>
      <PendingSubmission task={task} />
      <RowGroup>
        <ListRow
          title={task.assignee.displayName}
          subtitle={t(task.needsAssignee ? 'unassigned.holder' : 'assignee')}
          leading={<Avatar person={task.assignee} />}
        />
        {!!dueAt && (
          <ListRow
            title={formatDayAndTime(dueAt)}
            subtitle={t(isOverdue ? 'sections.overdue' : 'dueAt')}
            leading={<IconTile icon={CalendarClock} tone={isOverdue ? 'red' : 'cyan'} />}
          />
        )}
        {!!sourceName && (
          <ListRow
            title={sourceName}
            subtitle={t(sourceUrl ? 'openSource' : 'source')}
            leading={<IconTile icon={Plug} tone="indigo" />}
            trailing={!!sourceUrl && <Icon source={ExternalLink} color="mutedText" />}
            onPress={sourceUrl ? () => openExternalLink(sourceUrl) : undefined}
          />
        )}
      </RowGroup>
    </>
  );
};
