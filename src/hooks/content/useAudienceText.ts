import { useTranslation } from 'react-i18next';

import { useMembership } from '@/hooks/app/useMembership';
import { useWorkspaceOverviewQuery } from '@/hooks/content/useWorkspaceQueries';

/** Says who sees the organisation's published items. Undefined until the server has answered. */
export const useAudienceText = () => {
  const { t } = useTranslation('content');
  const { name } = useMembership().organisation;
  const overview = useWorkspaceOverviewQuery().data;
  if (!overview) return undefined;
  return overview.isApprovedPublisher ? t('audience.everyone') : t('audience.ownSchool', { name });
};
