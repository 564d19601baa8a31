import { keepPreviousData } from '@tanstack/react-query';

import { PERSISTED, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useSettledValue } from '@/hooks/app/useSettledValue';
import { listLessonsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ListLessonsData } from '@/services/api/generated/types.gen';

export type LessonFilters = Omit<NonNullable<ListLessonsData['query']>, 'cursor' | 'limit'>;

export const useLessonListQuery = (filters: LessonFilters, isEnabled = true) => {
  const { orgId } = useMembership();
  const search = useSettledValue(filters.search?.trim() ?? '');

  return usePagedQuery({
    ...listLessonsInfiniteOptions({ path: { orgId }, query: { ...filters, search } }),
    ...(search ? { placeholderData: keepPreviousData } : PERSISTED),
    enabled: isEnabled,
  });
};
