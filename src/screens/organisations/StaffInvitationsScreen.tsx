import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StaffInvitationForm } from '@/components/organisations/StaffInvitationForm';
import { ActionSheet, IconTile, ListRow, PaginatedList, Screen, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useStaffInvitationListQuery } from '@/hooks/organisations/useAdministrationQueries';
import {
  cancelStaffInvitationMutation,
  createStaffInvitationsMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { StaffInvitationItem } from '@/services/api/generated/types.gen';
import { showToast } from '@/store/feedback';
import { joinDetails } from '@/utils/text';

export const StaffInvitationsScreen = () => {
  const { t } = useTranslation(['organisations', 'common']);
  const { orgId } = useMembership();
  const { formatDate } = useDateFormatter();
  const query = useStaffInvitationListQuery();
  const [selected, setSelected] = useState<StaffInvitationItem | null>(null);
  const cancellation = useApiMutation(cancelStaffInvitationMutation());
  const resending = useApiMutation({
    ...createStaffInvitationsMutation(),
    onSuccess: ({ sentCount }) =>
      showToast({ message: t('invitations.sent', { count: sentCount }) }),
  });

  const listActions = ({ id, email, role }: StaffInvitationItem) => [
    {
      label: t('invitations.resend'),
      icon: Send,
      onPress: () => resending.mutate({ path: { orgId }, body: { emails: [email], role } }),
    },
    {
      label: t('invitations.cancel'),
      icon: X,
      isDestructive: true,
      onPress: () => cancellation.mutate({ path: { orgId, invitationId: id } }),
    },
  ];

  return (
    <Screen title={t('invitations.title')}>
      <PaginatedList
        query={query}
        isGrouped
        getKey={invitation => invitation.id}
        getSectionTitle={() => t('invitations.pending')}
        header={<StaffInvitationForm />}
        emptyState={
          <Text color="mutedText" align="center">
            {t('invitations.empty')}
          </Text>
        }
        renderItem={invitation => (
          <ListRow
            title={invitation.email}
            subtitle={joinDetails(
              t(`common:roles.${invitation.role}`),
              invitation.isExpired
                ? t('invitations.expired')
                : t('invitations.validUntil', { date: formatDate(invitation.expiresAt) })
            )}
            leading={<IconTile icon={Mail} tone={invitation.isExpired ? 'amber' : 'blue'} />}
            onPress={() => setSelected(invitation)}
          />
        )}
      />
      <ActionSheet
        title={selected?.email ?? ''}
        isOpen={!!selected}
        onClose={() => setSelected(null)}
        actions={selected ? listActions(selected) : []}
      />
    </Screen>
  );
};
