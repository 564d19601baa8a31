import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupedItem, IconButton, ListRow, Row, SectionHeader, TileGrid } from '@/components/ui';
import type { PortalRow } from '@/hooks/portal/portalRows';
import { createStylesHook, radii, spacing } from '@/theme';

import { FeaturedItems } from './FeaturedItems';
import {
  MediaCard,
  PortalItemIcon,
  PortalTile,
  useItemDescription,
  type PortalItemHandlers,
} from './PortalTiles';

interface PortalRowViewProps extends PortalItemHandlers {
  row: PortalRow;
  onExpand: (sectionKey: string) => void;
}

export const PortalRowView = ({ row, onExpand, ...handlers }: PortalRowViewProps) => {
  const { t } = useTranslation(['portal', 'common']);
  const styles = useStyles();
  const describeItem = useItemDescription();

  switch (row.type) {
    case 'featured':
      return (
        <View style={styles.spaced}>
          <FeaturedItems items={row.items} {...handlers} />
        </View>
      );
    case 'heading': {
      const { collapsedKey } = row;
      const action = collapsedKey
        ? { label: t('common:seeAll'), onPress: () => onExpand(collapsedKey) }
        : undefined;
      return (
        <View style={styles.spaced}>
          <SectionHeader title={row.title} action={action} />
        </View>
      );
    }
    case 'tiles':
      // Cells are recycled by position, so their children are keyed by it.
      return (
        <View
          style={[styles.tiles, row.isFirst && styles.firstTiles, row.isLast && styles.lastTiles]}
        >
          <TileGrid>
            {row.items.map((item, index) => (
              <PortalTile key={index} item={item} {...handlers} />
            ))}
          </TileGrid>
        </View>
      );
    case 'media':
      return (
        <Row align="flex-start" style={styles.spaced}>
          {row.items.map((item, index) => (
            <MediaCard key={index} item={item} {...handlers} />
          ))}
          {row.items.length === 1 && <View style={styles.emptySlot} />}
        </Row>
      );
    case 'result':
      return (
        <GroupedItem isFirst={row.isFirst} isLast={row.isLast}>
          <ListRow
            title={row.item.title}
            subtitle={describeItem(row.item)}
            leading={<PortalItemIcon item={row.item} />}
            onPress={() => handlers.onPress(row.item)}
            actions={
              <IconButton
                icon={Ellipsis}
                label={t('optionsFor', { name: row.item.title })}
                color="mutedText"
                onPress={() => handlers.onLongPress?.(row.item)}
              />
            }
          />
        </GroupedItem>
      );
  }
};

const useStyles = createStylesHook(palette => ({
  spaced: { paddingBottom: spacing.gap },
  emptySlot: { flex: 1 },
  tiles: {
    paddingTop: 14,
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  firstTiles: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastTiles: {
    marginBottom: spacing.gap,
    paddingBottom: spacing.gap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
