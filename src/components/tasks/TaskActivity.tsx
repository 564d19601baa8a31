import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileList } from '@/components/files/FileList';
import {
  Card,
  Column,
  IconButton,
  IconTile,
  Row,
  Text,
  TextField,
  type IconSource,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useTaskAction } from '@/hooks/tasks/useTaskAction';
import { deleteTaskCommentMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type {
  TaskDetail,
  TaskEventDetail,
  TaskEventKind,
} from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';
import type { Tone } from '@/theme';

const MAX_COMMENT_LENGTH = 2_000;
const EVENT_STYLES: Record<TaskEventKind, { icon: IconSource; tone: Tone }> = {
  create: { icon: Plus, tone: 'gray' },
  edit: { icon: Pencil, tone: 'gray' },
  reassign: { icon: UserRound, tone: 'gray' },
  unassign: { icon: UserRoundX, tone: 'amber' },
  start: { icon: Play, tone: 'blue' },
  submit: { icon: Send, tone: 'purple' },
  approve: { icon: Check, tone: 'green' },
  return: { icon: Undo2, tone: 'amber' },
  complete: { icon: Check, tone: 'green' },
  reopen: { icon: RotateCcw, tone: 'gray' },
  comment: { icon: MessageCircle, tone: 'cyan' },
};

const EventRow = ({ taskId, event }: { taskId: string; event: TaskEventDetail }) => {
  const { t } = useTranslation(['tasks', 'common']);
  const { orgId } = useMembership();
  const { formatDayAndTime } = useDateFormatter();
  const deletion = useApiMutation(deleteTaskCommentMutation());

  const confirmDelete = async () => {
    const confirmation = {
      title: t('deleteComment'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    };
    if (await askConfirmation(confirmation))
      deletion.mutate({ path: { orgId, taskId, eventId: event.id } });
  };

  return (
    <Row align="flex-start">
      <IconTile {...EVENT_STYLES[event.kind]} size={32} />
      <Column fill gap="none">
        <Text variant="label">{t(`events.${event.kind}`, { name: event.actor.displayName })}</Text>
        <Text variant="secondary">{formatDayAndTime(event.createdAt)}</Text>
        {!!event.text && <Text selectable>{event.text}</Text>}
        <FileList files={event.files} />
      </Column>
      {event.isDeletable && (
        <IconButton
          icon={Trash}
          label={t('deleteComment')}
          color="mutedText"
          onPress={confirmDelete}
        />
      )}
    </Row>
  );
};

/** The task's history and comments, with the comment field. */
export const TaskActivity = ({ task }: { task: TaskDetail }) => {
  const { t } = useTranslation('tasks');
  const [text, setText] = useState('');
  const { applyAction, isPending } = useTaskAction(task.id, sent =>
    setText(current => (current === sent.text ? '' : current))
  );
  useDiscardGuard(text.trim() !== '');

  return (
    <Card>
      {task.events.map(event => (
        <EventRow key={event.id} taskId={task.id} event={event} />
      ))}
      <TextField
        label={t('comment')}
        placeholder={t('comment')}
        isLabelHidden
        multiline
        style={{ minHeight: 0 }}
        maxLength={MAX_COMMENT_LENGTH}
        value={text}
        onChangeText={setText}
        trailing={
          <IconButton
            icon={Send}
            label={t('sendComment')}
            color="primary"
            isDisabled={isPending || !text.trim()}
            onPress={() => applyAction({ action: 'comment', text })}
          />
        }
      />
    </Card>
  );
};
