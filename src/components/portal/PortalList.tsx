import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  EmptyState,
  getShownData,
  QueryFallback,
  RefreshFailedBanner,
  Row,
  SkeletonBlock,
  useContentStyle,
  useRefreshControl,
  type QueryState,
} from '@/components/ui';
import { buildPortalRows, buildSearchRows } from '@/hooks/portal/portalRows';
import type { PortalOverview } from '@/services/api/generated/types.gen';
import { radii, spacing } from '@/theme';

import { PortalRowView } from './PortalRowView';
import { TILE_ICON_SIZE, type PortalItemHandlers } from './PortalTiles';

const TileRowSkeleton = () => (
  <>
    <SkeletonBlock width="40%" height={20} />
    <Card>
      <Row justify="space-around">
        {[0, 1, 2, 3].map(index => (
          <Column key={index} gap="sm">
            <SkeletonBlock width={TILE_ICON_SIZE} height={TILE_ICON_SIZE} radius={radii.card} />
            <SkeletonBlock height={10} />
          </Column>
        ))}
      </Row>
    </Card>
  </>
);

const PortalSkeleton = () => (
  <>
    <Card>
      <SkeletonBlock width="30%" height={20} />
      <SkeletonBlock width="70%" height={20} />
      <SkeletonBlock width="45%" height={14} />
    </Card>
    <TileRowSkeleton />
    <TileRowSkeleton />
  </>
);

interface PortalListProps extends PortalItemHandlers {
  query: QueryState<PortalOverview>;
  search?: string;
  header: ReactNode;
  footer?: ReactElement;
  emptyState: ReactElement;
}

/** The grid in sections, or the results of `search`. Only the rows on screen are mounted. */
export const PortalList = (props: PortalListProps) => {
  const { query, search = '', header, footer, emptyState, ...handlers } = props;
  const { t } = useTranslation(['portal', 'common']);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const portal = getShownData(query);
  const isSearching = search.trim() !== '';

  const rows = useMemo(() => {
    if (!portal) return [];
    if (isSearching) return buildSearchRows(portal, search);
    const titles = {
      favourites: t('favourites'),
      recent: t('recent'),
      unsectioned: t('unsectioned'),
    };
    return buildPortalRows(portal, { titles, expandedKeys });
  }, [expandedKeys, isSearching, portal, search, t]);

  const renderEmptyState = () => {
    if (!portal) return <QueryFallback query={query} skeleton={<PortalSkeleton />} />;
    if (!isSearching) return emptyState;
    return (
      <EmptyState
        icon={SearchX}
        tone="gray"
        title={t('common:noResults')}
        message={t('searchHint')}
      />
    );
  };

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item }) => (
        <PortalRowView
          row={item}
          onExpand={key => setExpandedKeys([...expandedKeys, key])}
          {...handlers}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={useRefreshControl(query.refetch)}
      contentContainerStyle={{ ...StyleSheet.flatten(useContentStyle()), paddingTop: spacing.gap }}
      ListHeaderComponent={
        <Column style={styles.header}>
          {!!portal && !!query.error && <RefreshFailedBanner query={query} />}
          {header}
        </Column>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={rows.length > 0 && !isSearching ? footer : null}
    />
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.gap },
});
