import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link from 'lucide-react-native/icons/link';
import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, EmptyState, Icon, SortableList, Text, Touchable } from '@/components/ui';
import {
  getDestination,
  listManagedRows,
  type ManagedRow,
  type SectionRow,
} from '@/hooks/portal/managedRows';
import { usePortalReordering } from '@/hooks/portal/usePortalManagement';
import type { ManagedPortal } from '@/services/api/generated/types.gen';
import { sizes, spacing } from '@/theme';

import { useAudienceFormatter } from './AudienceField';
import { ManagedItemRow } from './ManagedItemRow';

// A list that can be dragged is not virtualised, so a larger Portal starts with its sections collapsed.
const MAX_EXPANDED_ITEM_COUNT = 50;

interface SectionHeadingProps {
  row: SectionRow;
  isExpanded: boolean;
  onPress: () => void;
}

const SectionHeading = ({ row, isExpanded, onPress }: SectionHeadingProps) => {
  const { t } = useTranslation('portal');

  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.heading}>
      <Column fill>
        <Text variant="header">{row.title ?? t('unsectioned')}</Text>
      </Column>
      <Text variant="secondary">{t('sections.itemCount', { count: row.itemCount })}</Text>
      <Icon source={isExpanded ? ChevronDown : ChevronRight} color="mutedText" />
    </Touchable>
  );
};

/** Every section in one list. An item that is dropped under a heading moves to that section. */
export const ManagedItemList = ({ portal }: { portal: ManagedPortal }) => {
  const { t } = useTranslation('portal');
  const formatAudience = useAudienceFormatter();
  const { moveItem } = usePortalReordering(portal);
  const [expansionBySectionId, setExpansionBySectionId] = useState(
    new Map<string | null, boolean>()
  );
  const hasSections = portal.sections.length > 0;

  const isExpanded = (sectionId: string | null) =>
    !hasSections ||
    (expansionBySectionId.get(sectionId) ?? portal.items.length <= MAX_EXPANDED_ITEM_COUNT);
  const setIsExpanded = (sectionId: string | null, value: boolean) =>
    setExpansionBySectionId(current => new Map(current).set(sectionId, value));

  // The first heading stays outside the list, so that no item can be dropped above it.
  const [firstRow, ...rows] = listManagedRows(portal, isExpanded);

  const dropRow = (reorderedRows: ManagedRow[], row: ManagedRow, index: number) => {
    const previousRow = reorderedRows[index - 1] ?? firstRow;
    if (row.kind !== 'item' || !previousRow) return;
    const destination = getDestination(previousRow);
    setIsExpanded(destination.sectionId, true);
    moveItem(row.item, destination);
  };

  const renderHeading = (row: SectionRow) => (
    <SectionHeading
      row={row}
      isExpanded={isExpanded(row.sectionId)}
      onPress={() => setIsExpanded(row.sectionId, !isExpanded(row.sectionId))}
    />
  );

  if (portal.items.length === 0) {
    return (
      <EmptyState
        icon={LayoutGrid}
        accentIcons={[Pin, Link]}
        tone="indigo"
        title={t('manage.emptyTitle')}
        message={t('empty.admin')}
      />
    );
  }
  return (
    <Column gap="sm">
      {hasSections && firstRow?.kind === 'section' && renderHeading(firstRow)}
      <SortableList
        items={rows}
        getKey={row => row.key}
        getLabel={row => (row.kind === 'item' ? row.item.title : '')}
        onReorder={dropRow}
        renderItem={(row, dragHandle) =>
          row.kind === 'section' ? (
            renderHeading(row)
          ) : (
            <ManagedItemRow
              item={row.item}
              audienceText={formatAudience(row.item.audience)}
              dragHandle={dragHandle}
            />
          )
        }
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget,
    paddingRight: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
