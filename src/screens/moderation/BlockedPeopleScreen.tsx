import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, EmptyState, ListRow, PaginatedList, Screen } from '@/components/ui';
import { usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useBlocking } from '@/hooks/moderation/useBlocking';
import { listBlockedMembersInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export const BlockedPeopleScreen = () => {
  const { t } = useTranslation('chat');
  const { orgId } = useMembership();
  const { unblockPerson } = useBlocking();
  const query = usePagedQuery(listBlockedMembersInfiniteOptions({ path: { orgId } }));

  return (
    <Screen title={t('block.listTitle')}>
      <PaginatedList
        query={query}
        isGrouped
        getKey={person => person.id}
        emptyState={
          <EmptyState
            icon={Ban}
            tone="gray"
            title={t('block.emptyTitle')}
            message={t('block.emptyMessage')}
          />
        }
        renderItem={person => (
          <ListRow
            title={person.displayName}
            leading={<Avatar person={person} />}
            actions={
              <Button
                variant="outline"
                isCompact
                label={t('block.unblock')}
                onPress={() => unblockPerson(person.id)}
              />
            }
          />
        )}
      />
    </Screen>
  );
};
