import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useRefreshOnNotification } from '@/hooks/notifications/useRefreshOnNotification';
import {
  getFormResponseOptions,
  getFormTemplateOptions,
  listFormResponsesInfiniteOptions,
  listFormTemplatesInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

export const useFormTemplateListQuery = () => {
  const { orgId } = useMembership();
  return usePagedQuery({
    ...listFormTemplatesInfiniteOptions({ path: { orgId } }),
    ...PERSISTED,
    staleTime: 0,
  });
};

export const useFormTemplateQuery = (templateId: string) => {
  const { orgId } = useMembership();
  return useApiQuery(getFormTemplateOptions({ path: { orgId, templateId } }));
};

/** Without `templateId`, the user's own responses. */
export const useFormResponseListQuery = (templateId?: string) => {
  const { orgId } = useMembership();
  const options = listFormResponsesInfiniteOptions({ path: { orgId }, query: { templateId } });
  useRefreshOnNotification(options.queryKey);
  return usePagedQuery({ ...options, ...PERSISTED });
};

export const useFormResponseQuery = (responseId: string) => {
  const options = getFormResponseOptions({ path: { orgId: useMembership().orgId, responseId } });
  useRefreshOnNotification(options.queryKey);
  return useApiQuery({ ...options, staleTime: 0 });
};
