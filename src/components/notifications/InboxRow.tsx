import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, IconTile, ListRow, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { InboxItem } from '@/services/api/generated/types.gen';
import { createStylesHook, radii } from '@/theme';

import { CATEGORY_STYLES } from './categoryStyles';

export const InboxRow = ({ item, onPress }: { item: InboxItem; onPress: () => void }) => {
  const { t, i18n } = useTranslation('notifications');
  const { formatTime } = useDateFormatter();
  const styles = useStyles();

  return (
    <ListRow
      title={i18n.language === 'th' ? item.titleTh : item.titleEn}
      titleColor={item.readAt ? 'mutedText' : 'text'}
      subtitle={item.body}
      leading={<IconTile {...CATEGORY_STYLES[item.category]} />}
      trailing={
        <Column align="flex-end" gap="xs">
          <Text variant="caption" color="mutedText">
            {formatTime(item.createdAt)}
          </Text>
          {!item.readAt && <View role="img" aria-label={t('unread')} style={styles.dot} />}
        </Column>
      }
      onPress={onPress}
    />
  );
};

const useStyles = createStylesHook(palette => ({
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: palette.primary },
}));
