import { keepPreviousData } from '@tanstack/react-query';

import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useSettledValue } from '@/hooks/app/useSettledValue';
import {
  getContentItemOptions,
  getContentWorkspaceOptions,
  listContentItemsInfiniteOptions,
  listContentReportsInfiniteOptions,
  listContentUnitItemsOptions,
  listContentUnitsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type {
  ContentItemDetail,
  ContentStatus,
  LearningArea,
  Level,
} from '@/services/api/generated/types.gen';

export const useWorkspaceOverviewQuery = () => {
  const { orgId } = useMembership();
  return useApiQuery({ ...getContentWorkspaceOptions({ path: { orgId } }), ...PERSISTED });
};

export const useWorkspaceItemsQuery = (status: ContentStatus | undefined, typedSearch: string) => {
  const { orgId } = useMembership();
  const search = useSettledValue(typedSearch.trim());
  return usePagedQuery({
    ...listContentItemsInfiniteOptions({ path: { orgId }, query: { status, search } }),
    ...(search ? { placeholderData: keepPreviousData } : PERSISTED),
  });
};

/** Never cached between visits, so that a form starts from the current revision. */
export const useContentItemQuery = (itemId: string, isEnabled: boolean) => {
  const { orgId } = useMembership();
  return useApiQuery({
    ...getContentItemOptions({ path: { orgId, itemId } }),
    enabled: isEnabled,
    gcTime: 0,
  });
};

/** `item` brings the names for its own level and learning area, which saves a request. */
export const useUnitNames = (
  item?: ContentItemDetail,
  level?: Level,
  learningArea?: LearningArea
) => {
  const { orgId } = useMembership();
  const isItemScope = !!item && item.level === level && item.learningArea === learningArea;
  const query = useApiQuery({
    ...listContentUnitsOptions({ path: { orgId }, query: { level, learningArea } }),
    enabled: !!level && !!learningArea && !isItemScope,
  });
  return isItemScope ? item.unitNames : (query.data ?? []);
};

export const useUnitItemsQuery = (itemId: string) => {
  const { orgId } = useMembership();
  return useApiQuery(listContentUnitItemsOptions({ path: { orgId, itemId } }));
};

export const useContentReportsQuery = () => {
  const { orgId } = useMembership();
  return usePagedQuery(listContentReportsInfiniteOptions({ path: { orgId } }));
};
