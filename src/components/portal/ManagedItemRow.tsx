import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Pin from 'lucide-react-native/icons/pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, Row, RowGroup, Text, Touchable } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { ManagedPortalItem } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme';

import { PortalItemIcon, useItemDescription } from './PortalTiles';

interface ManagedItemRowProps {
  item: ManagedPortalItem;
  audienceText: string;
  dragHandle: ReactNode;
}

export const ManagedItemRow = ({ item, audienceText, dragHandle }: ManagedItemRowProps) => {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const describeItem = useItemDescription();
  const badges = [
    item.reportCount > 0 && (
      <Badge
        key="reports"
        tone="red"
        icon={Flag}
        label={t('manage.reportCount', { count: item.reportCount })}
      />
    ),
    item.status === 'scheduled' && !!item.showFrom && (
      <Badge
        key="scheduled"
        tone="amber"
        icon={CalendarClock}
        label={t('manage.scheduled', { date: formatDate(item.showFrom) })}
      />
    ),
    item.status === 'expired' && (
      <Badge key="expired" icon={CalendarX} label={t('manage.expired')} />
    ),
    item.isFeatured && <Badge key="featured" tone="cyan" icon={Pin} label={t('featured')} />,
    !!audienceText && <Badge key="audience" tone="indigo" icon={Users} label={audienceText} />,
  ].filter(Boolean);

  return (
    <RowGroup style={styles.card}>
      <Row gap="none">
        <Touchable
          onPress={() => navigation.navigate('PortalItemForm', { itemId: item.id })}
          style={styles.row}
        >
          <PortalItemIcon item={item} />
          <Column fill gap="none">
            <Text variant="strong" numberOfLines={2}>
              {item.title}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {describeItem(item)}
            </Text>
            {badges.length > 0 && (
              <Row gap="xs" wrap style={styles.badges}>
                {badges}
              </Row>
            )}
          </Column>
        </Touchable>
        {dragHandle}
      </Row>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  card: { paddingRight: 0 },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
  badges: { marginTop: spacing.xs },
});
