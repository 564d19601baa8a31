import { useTranslation } from 'react-i18next';

import { Badge, IconTile, ListRow, Text } from '@/components/ui';
import type { GradebookCell, GradebookItem } from '@/services/api/generated/types.gen';
import { isScored } from '@/utils/grades';
import { joinDetails } from '@/utils/text';

import { ITEM_KIND_STYLES, UNSCORED_STATE_TONES } from './gradebookStyles';

interface ScoreItemRowProps {
  item: GradebookItem;
  /** Null for an exam whose results are not released. */
  cell: GradebookCell | null;
  onPress?: () => void;
}

const CellValue = ({ item, cell }: ScoreItemRowProps) => {
  const { t } = useTranslation('gradebook');

  if (!cell) return <Badge tone="amber" label={t('states.unreleased')} />;
  if (cell.state !== 'marked' && cell.state !== 'entered') {
    return <Badge tone={UNSCORED_STATE_TONES[cell.state]} label={t(`states.${cell.state}`)} />;
  }
  return (
    <Text variant="header">
      {cell.score}
      <Text variant="secondary">/{item.maxScore}</Text>
    </Text>
  );
};

export const ScoreItemRow = ({ item, cell, onPress }: ScoreItemRowProps) => {
  const { t } = useTranslation(['gradebook', 'common']);

  return (
    <ListRow
      title={item.title}
      subtitle={joinDetails(
        t(`common:gradeParts.${item.part}`),
        !(cell && isScored(cell)) && t('outOf', { maxScore: item.maxScore })
      )}
      leading={<IconTile {...ITEM_KIND_STYLES[item.kind]} size={40} />}
      trailing={<CellValue item={item} cell={cell} />}
      onPress={onPress}
    />
  );
};
