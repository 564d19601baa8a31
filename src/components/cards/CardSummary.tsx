import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, ProgressBar, Row, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { CardDetail } from '@/services/api/generated/types.gen';
import { joinDetails } from '@/utils/text';

import { CARD_STYLES } from './cardStyles';

/** A card's title, its progress and what comes next. */
export const CardSummary = ({ card, onPress }: { card: CardDetail; onPress?: () => void }) => {
  const { t } = useTranslation('cards');
  const { formatDay, getDayOffset } = useDateFormatter();
  const { kind, items } = card;
  const isTimetable = kind === 'timetable';
  const doneCount = items.filter(item => item.done).length;
  const progress = t('progress', { done: doneCount, total: items.length });
  const nextItem = items.find(item => item.id === card.nextItemId);
  const isOverdue = !isTimetable && !!nextItem?.at && getDayOffset(nextItem.at) < 0;

  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile {...CARD_STYLES[kind]} />
        <Column fill gap="none">
          <Text variant="strong">{card.title}</Text>
          <Text variant="secondary">
            {joinDetails(
              t(`kinds.${kind}`),
              isTimetable ? t('entryCount', { count: items.length }) : progress
            )}
          </Text>
        </Column>
      </Row>
      {!isTimetable && items.length > 0 && (
        <ProgressBar
          label={progress}
          segments={[{ fraction: doneCount / items.length, tone: 'green' }]}
        />
      )}
      {!!nextItem?.at && (
        <Text variant="label" color={CARD_STYLES[kind].tone}>
          {t(isOverdue ? 'overdueItem' : 'nextItem', {
            at: isTimetable ? nextItem.at : formatDay(nextItem.at),
            text: nextItem.text,
          })}
        </Text>
      )}
    </Card>
  );
};
