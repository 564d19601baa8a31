import Hourglass from 'lucide-react-native/icons/hourglass';
import School from 'lucide-react-native/icons/school';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { cancelJoinRequestMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { refreshOrganisations } from '@/services/session';
import { askConfirmation } from '@/store/feedback';

export const PendingJoinRequest = () => {
  const { t } = useTranslation('organisations');
  const { orgId, organisation } = useMembership();
  const { name } = organisation;
  const cancellation = useApiMutation({
    ...cancelJoinRequestMutation(),
    invalidatesQueries: false,
    onSuccess: refreshOrganisations,
  });

  const confirmCancellation = async () => {
    const isConfirmed = await askConfirmation({
      title: t('waiting.cancelTitle', { name }),
      confirmLabel: t('waiting.cancel'),
      cancelLabel: t('waiting.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate({ path: { orgId } });
  };

  return (
    <EmptyState
      icon={Hourglass}
      accentIcons={[School, UserCheck]}
      title={t('waiting.title')}
      message={t('waiting.message', { name })}
      secondaryAction={{
        label: t('waiting.cancel'),
        isBusy: cancellation.isPending,
        onPress: confirmCancellation,
      }}
    />
  );
};
