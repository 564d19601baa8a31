import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { removeOrganisationMemberMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { refreshOrganisations } from '@/services/session';
import { askConfirmation } from '@/store/feedback';

export const useLeaveOrganisation = () => {
  const { t } = useTranslation('organisations');
  const { orgId, userId, organisation } = useMembership();
  const removal = useApiMutation({
    ...removeOrganisationMemberMutation(),
    invalidatesQueries: false,
    onSuccess: refreshOrganisations,
  });

  return async () => {
    const isConfirmed = await askConfirmation({
      title: t('leave.title', { name: organisation.name }),
      message: t('leave.message'),
      confirmLabel: t('leave.action'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ path: { orgId, userId } });
  };
};
