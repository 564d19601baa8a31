import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { WorkspaceCard, WorkspaceItemSummary } from '@/components/content/WorkspaceItemCard';
import { QueryView, RowSkeleton, Screen, ScrollContent, SortableList, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useUnitItemsQuery } from '@/hooks/content/useWorkspaceQueries';
import type { ScreenProps } from '@/routes';
import {
  listContentUnitItemsQueryKey,
  moveContentItemMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { WorkspaceItem } from '@/services/api/generated/types.gen';

export const ContentUnitOrderScreen = ({ route }: ScreenProps<'ContentUnitOrder'>) => {
  const { t } = useTranslation('content');
  const { itemId } = route.params;
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  const query = useUnitItemsQuery(itemId);
  const move = useApiMutation({ ...moveContentItemMutation(), scope: { id: 'moveContentItem' } });
  const firstItem = query.data?.[0];

  const handleReorder = (items: WorkspaceItem[], movedItem: WorkspaceItem, index: number) => {
    const queryKey = listContentUnitItemsQueryKey({ path: { orgId, itemId } });
    const previousItems = query.data;
    queryClient.setQueryData(queryKey, items);
    move.mutate(
      { path: { orgId, itemId: movedItem.id }, body: { index } },
      { onError: () => queryClient.setQueryData(queryKey, previousItems) }
    );
  };

  return (
    <Screen title={t('unitOrder.title')} subtitle={firstItem?.unit || firstItem?.subject}>
      <ScrollContent>
        <Text color="mutedText">{t('unitOrder.hint')}</Text>
        <QueryView query={query} skeleton={<RowSkeleton />}>
          {items => (
            <SortableList
              items={items}
              getKey={item => item.id}
              getLabel={item => item.title}
              onReorder={handleReorder}
              renderItem={(item, dragHandle) => (
                <WorkspaceCard>
                  <WorkspaceItemSummary item={item} />
                  {dragHandle}
                </WorkspaceCard>
              )}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};
