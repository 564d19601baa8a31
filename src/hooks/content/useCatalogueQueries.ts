import { keepPreviousData } from '@tanstack/react-query';

import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useSettledValue } from '@/hooks/app/useSettledValue';
import {
  getCatalogueOverviewOptions,
  getLessonAssignmentOptions,
  listLessonsInfiniteOptions,
  listLessonSubjectsOptions,
  listLessonSuggestionsOptions,
  listStudyLessonsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { ListLessonsData, StudyList } from '@/services/api/generated/types.gen';

export type LessonFilters = Omit<NonNullable<ListLessonsData['query']>, 'cursor' | 'limit'>;

export const useLessonListQuery = (filters: LessonFilters, isEnabled = true) => {
  const { orgId } = useMembership();
  const search = useSettledValue(filters.search?.trim() ?? '');
  // The server resolves the caller's own level, so the list need not wait for the overview.
  const level = filters.usesOwnLevel ? undefined : filters.level;

  return usePagedQuery({
    ...listLessonsInfiniteOptions({ path: { orgId }, query: { ...filters, level, search } }),
    ...(search ? { placeholderData: keepPreviousData } : PERSISTED),
    enabled: isEnabled,
  });
};

export const useCatalogueOverviewQuery = () => {
  const { orgId } = useMembership();
  return useApiQuery({ ...getCatalogueOverviewOptions({ path: { orgId } }), ...PERSISTED });
};

export const useLessonSuggestionsQuery = () => {
  const { orgId } = useMembership();
  return useApiQuery({ ...listLessonSuggestionsOptions({ path: { orgId } }), ...PERSISTED });
};

export const useLessonSubjectsQuery = ({ level, learningArea }: LessonFilters) => {
  const { orgId } = useMembership();
  return useApiQuery(
    listLessonSubjectsOptions({ path: { orgId }, query: { level, learningArea } })
  );
};

export const useStudyListQuery = (studyList: StudyList) => {
  const { orgId } = useMembership();
  return usePagedQuery({
    ...listStudyLessonsInfiniteOptions({ path: { orgId }, query: { studyList } }),
    ...PERSISTED,
  });
};

export const useLessonAssignmentQuery = (lessonAssignmentId: string) => {
  const { orgId } = useMembership();
  return useApiQuery({
    ...getLessonAssignmentOptions({ path: { orgId, lessonAssignmentId } }),
    ...PERSISTED,
    staleTime: 0,
  });
};
