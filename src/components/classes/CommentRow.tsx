import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LinkedText } from '@/components/chat/LinkedText';
import { Avatar, Column, IconButton, Row, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { ClassComment } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';
import { spacing } from '@/theme';

interface CommentRowProps {
  comment: ClassComment;
  /** Called after a confirmation. */
  onDelete: () => void;
}

export const CommentRow = ({ comment, onDelete }: CommentRowProps) => {
  const { t } = useTranslation(['classes', 'common']);
  const { formatDayAndTime } = useDateFormatter();

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('comments.deleteQuestion'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  };

  return (
    <Row align="flex-start" style={styles.row}>
      <Avatar person={comment.author} size={36} />
      <Column fill gap="none">
        <Text variant="label">{comment.author.displayName}</Text>
        <LinkedText selectable text={comment.text} />
        <Text variant="caption" color="mutedText">
          {formatDayAndTime(comment.createdAt)}
        </Text>
      </Column>
      {comment.canDelete && (
        <IconButton
          icon={Trash}
          label={t('comments.delete')}
          color="mutedText"
          onPress={confirmDeletion}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({ row: { paddingVertical: spacing.gap } });
