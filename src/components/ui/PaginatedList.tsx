import { FlashList } from '@shopify/flash-list';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useNextPage } from '@/hooks/api/useNextPage';
import { spacing, usePalette } from '@/theme';

import { Banner } from './Banner';
import { GroupedItem } from './Card';
import { getShownData, QueryFallback, RefreshFailedBanner, type QueryState } from './QueryView';
import { useContentStyle, useRefreshControl } from './ScrollContent';
import { SectionHeader } from './SectionHeader';
import { RowSkeleton } from './Skeleton';
import { Column } from './Stack';

/** The result of `usePagedQuery`, or any query spread together with its `items`. */
export interface ListQueryState<Item> extends QueryState {
  items: readonly Item[];
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PaginatedListProps<Item> {
  query: ListQueryState<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
  /** Stays mounted in every state, so that a search field keeps its focus. */
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Draws `ListRow` items as one card. Otherwise each item is its own card. */
  isGrouped?: boolean;
  /** Starts a titled group wherever the result changes from one item to the next. */
  getSectionTitle?: (item: Item) => string;
}

const NextPageStatus = ({ query }: { query: QueryState }) => {
  const { t } = useTranslation();
  const palette = usePalette();

  if (query.isPaused) return null;
  if (!query.error) return <ActivityIndicator color={palette.primary} />;
  return (
    <Banner
      tone="red"
      icon={CloudAlert}
      title={t('loadMoreFailed')}
      action={{ label: t('retry'), onPress: query.refetch, isBusy: query.isFetching }}
    />
  );
};

export const PaginatedList = <Item,>(props: PaginatedListProps<Item>) => {
  const { query, getKey, renderItem, emptyState, header, isGrouped, getSectionTitle } = props;
  const { isNextPageRequested, requestNextPage } = useNextPage(query);
  const hasData = getShownData(query) !== undefined;
  const items = hasData ? query.items : [];
  const hasRefreshError = hasData && !!query.error;

  const isSameSection = (item: Item, other: Item | undefined) =>
    other !== undefined && getSectionTitle?.(item) === getSectionTitle?.(other);

  const renderCell = ({ item, index }: { item: Item; index: number }) => {
    const isFirst = !isSameSection(item, items[index - 1]);
    const isLast = !isSameSection(item, items[index + 1]);
    return (
      <Column style={(isLast || !isGrouped) && styles.spaced}>
        {isFirst && getSectionTitle && <SectionHeader title={getSectionTitle(item)} />}
        {isGrouped ? (
          <GroupedItem isFirst={isFirst} isLast={isLast}>
            {renderItem(item, index)}
          </GroupedItem>
        ) : (
          renderItem(item, index)
        )}
      </Column>
    );
  };

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={useRefreshControl(query.refetch)}
      contentContainerStyle={StyleSheet.flatten(useContentStyle())}
      ListHeaderComponent={
        <Column style={(!!header || hasRefreshError) && styles.spaced}>
          {hasRefreshError && <RefreshFailedBanner query={query} />}
          {header}
        </Column>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          {hasData ? (
            emptyState
          ) : (
            <QueryFallback query={query} skeleton={props.skeleton ?? <RowSkeleton />} />
          )}
        </View>
      }
      ListFooterComponent={hasData && isNextPageRequested ? <NextPageStatus query={query} /> : null}
    />
  );
};

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.gap },
  empty: { flexGrow: 1 },
});
