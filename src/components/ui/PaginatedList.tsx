import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, usePalette } from '@/theme';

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

export const PaginatedList = <Item,>(props: PaginatedListProps<Item>) => {
  const { query, getKey, renderItem, emptyState, header, isGrouped, getSectionTitle } = props;
  const palette = usePalette();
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

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
  };

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      onEndReached={loadNextPage}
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
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator color={palette.primary} /> : null
      }
    />
  );
};

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.gap },
  empty: { flexGrow: 1 },
});
