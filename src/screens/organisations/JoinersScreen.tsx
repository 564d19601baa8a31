import UserCheck from 'lucide-react-native/icons/user-check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { InviteCodeCard } from '@/components/organisations/InviteCodeCard';
import {
  Avatar,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  PaginatedList,
  Screen,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useJoinerListQuery } from '@/hooks/organisations/useMemberQueries';
import { decideJoinersMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { askConfirmation } from '@/store/feedback';

export const JoinersScreen = () => {
  const { t } = useTranslation('organisations');
  const { orgId } = useMembership();
  const query = useJoinerListQuery();
  const decision = useApiMutation(decideJoinersMutation());

  const count = query.items.length;

  const decideJoiners = (userIds: string[], isApproved: boolean) =>
    decision.mutate({ path: { orgId }, body: { userIds, isApproved } });

  const approveAll = async () => {
    const userIds = query.items.map(joiner => joiner.id);
    const isConfirmed = await askConfirmation({
      title: t('joiners.approveAll', { count }),
      message: t('joiners.approveAllMessage'),
      confirmLabel: t('joiners.approve'),
    });
    if (isConfirmed) decideJoiners(userIds, true);
  };

  return (
    <Screen
      title={t('joiners.title')}
      footer={
        count > 1 && (
          <Button
            fill
            icon={UserCheck}
            label={t('joiners.approveAll', { count })}
            isBusy={decision.isPending}
            onPress={approveAll}
          />
        )
      }
    >
      <PaginatedList
        query={query}
        isGrouped
        getKey={joiner => joiner.id}
        header={<InviteCodeCard />}
        emptyState={
          <EmptyState
            icon={UserCheck}
            tone="green"
            title={t('joiners.emptyTitle')}
            message={t('joiners.emptyMessage')}
          />
        }
        renderItem={joiner => (
          <ListRow
            title={joiner.displayName}
            leading={<Avatar person={joiner} />}
            actions={
              <>
                <IconButton
                  icon={X}
                  label={t('joiners.decline')}
                  color="mutedText"
                  onPress={() => decideJoiners([joiner.id], false)}
                />
                <Button
                  variant="solid"
                  isCompact
                  label={t('joiners.approve')}
                  onPress={() => decideJoiners([joiner.id], true)}
                />
              </>
            }
          />
        )}
      />
    </Screen>
  );
};
