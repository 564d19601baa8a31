import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, Icon, Row, RowGroup, Text, Touchable } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { CardItem } from '@/services/api/generated/types.gen';
import { sizes, spacing } from '@/theme';

const FollowUpDate = ({ date, isDone }: { date: string; isDone: boolean }) => {
  const { t } = useTranslation('cards');
  const { formatDay, getDayOffset } = useDateFormatter();
  const dayOffset = getDayOffset(date);
  if (dayOffset < 0 && !isDone)
    return <Badge tone="red" label={t('overdue', { day: formatDay(date) })} />;
  return <Badge tone={dayOffset === 0 && !isDone ? 'amber' : 'gray'} label={formatDay(date)} />;
};

interface CardItemRowProps {
  item: CardItem;
  dragHandle: ReactNode;
  onToggle: () => void;
  onEdit: () => void;
}

export const CardItemRow = ({ item, dragHandle, onToggle, onEdit }: CardItemRowProps) => {
  const { t } = useTranslation('cards');
  const { text, done, at, weekday } = item;

  return (
    <RowGroup style={styles.card}>
      <Row gap="none">
        <Touchable
          role="checkbox"
          aria-checked={done}
          aria-label={text}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <Icon
            source={done ? CircleCheck : Circle}
            color={done ? 'green' : 'mutedText'}
            size={24}
          />
        </Touchable>
        <Touchable accessibilityHint={t('editItem')} onPress={onEdit} style={styles.content}>
          {!!weekday && (
            <Text variant="label" color="primary">
              {at}
            </Text>
          )}
          <Column fill gap="xs" align="flex-start">
            <Text variant="strong" color={done ? 'mutedText' : 'text'} style={done && styles.done}>
              {text}
            </Text>
            {!weekday && !!at && <FollowUpDate date={at} isDone={done} />}
          </Column>
        </Touchable>
        {dragHandle}
      </Row>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0 },
  checkbox: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
  done: { textDecorationLine: 'line-through' },
});
