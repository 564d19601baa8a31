import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryFallback, Screen, ScrollContent, type QueryState } from '@/components/ui';

interface ItemLookupProps<Item> {
  title: string;
  query: QueryState;
  /** The record, if the list that `query` holds has it. */
  item: Item | undefined;
  children: (item: Item) => ReactElement;
}

/** `QueryScreen` for one record of a list that is fetched whole. */
export const ItemLookup = <Item,>({ title, query, item, children }: ItemLookupProps<Item>) => {
  const { t } = useTranslation();
  if (item) return children(item);
  const isSettled =
    query.data !== undefined && !query.isFetching && !query.isPaused && !query.error;

  return (
    <Screen title={title}>
      <ScrollContent>
        {isSettled ? (
          <EmptyState
            icon={SearchX}
            tone="gray"
            title={t('notFound.title')}
            message={t('notFound.message')}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
};
