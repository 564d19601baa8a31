import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link from 'lucide-react-native/icons/link';
import Pin from 'lucide-react-native/icons/pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  ChipFilter,
  Column,
  EmptyState,
  Row,
  RowGroup,
  SortableList,
  Text,
  Touchable,
} from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { usePortalReordering } from '@/hooks/portal/usePortalManagement';
import type { ManagedPortal, ManagedPortalItem } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme';

import { useAudienceFormatter } from './AudienceField';
import { PortalItemIcon, useItemDescription } from './PortalTiles';

interface ManagedItemRowProps {
  item: ManagedPortalItem;
  audienceText: string;
  dragHandle: ReactNode;
}

const ManagedItemRow = ({ item, audienceText, dragHandle }: ManagedItemRowProps) => {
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

interface ManagedItemListProps {
  portal: ManagedPortal;
  sectionId: string | null;
  onSectionChange: (sectionId: string | null) => void;
}

/** One section at a time, because a list that can be dragged is not virtualised. */
export const ManagedItemList = ({ portal, sectionId, onSectionChange }: ManagedItemListProps) => {
  const { t } = useTranslation('portal');
  const formatAudience = useAudienceFormatter();
  const { moveItem } = usePortalReordering(portal);
  const listItems = (id: string | null) => portal.items.filter(item => item.sectionId === id);
  const items = listItems(sectionId);
  const options = [...portal.sections, { id: null, title: t('unsectioned') }].map(
    ({ id, title }) => ({
      value: id,
      label: `${title} · ${listItems(id).length}`,
    })
  );

  return (
    <>
      {portal.sections.length > 0 && (
        <ChipFilter options={options} value={sectionId} onChange={onSectionChange} />
      )}
      {items.length === 0 ? (
        <EmptyState
          icon={LayoutGrid}
          accentIcons={[Pin, Link]}
          tone="indigo"
          title={t('manage.emptyTitle')}
          message={t('empty.admin')}
        />
      ) : (
        <SortableList
          key={sectionId}
          items={items}
          getKey={item => item.id}
          getLabel={item => item.title}
          onReorder={moveItem}
          renderItem={(item, dragHandle) => (
            <ManagedItemRow
              item={item}
              audienceText={formatAudience(item.audience)}
              dragHandle={dragHandle}
            />
          )}
        />
      )}
    </>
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
