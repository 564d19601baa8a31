import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { InboxRow } from '@/components/notifications/InboxRow';
import { NotificationPermissionBanner } from '@/components/notifications/NotificationPermissionBanner';
import { EmptyState, IconButton, PaginatedList, Screen } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useMembership } from '@/hooks/app/useMembership';
import { useInboxQuery } from '@/hooks/notifications/useNotificationQueries';
import type { ScreenProps } from '@/routes';
import { markNotificationsReadMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { InboxItem } from '@/services/api/generated/types.gen';
import { openPath } from '@/store/pendingLink';

export const NotificationInboxScreen = ({ navigation }: ScreenProps<'NotificationInbox'>) => {
  const { t } = useTranslation('notifications');
  const { orgId } = useMembership();
  const { formatDay } = useDateFormatter();
  const isOnline = useIsOnline();
  const query = useInboxQuery();
  const reading = useApiMutation(markNotificationsReadMutation());
  const mayHaveUnread = query.hasNextPage || query.items.some(item => !item.readAt);

  const markRead = (notificationId: string | null) =>
    reading.mutate({ path: { orgId }, body: { notificationId } });

  const openItem = (item: InboxItem) => {
    if (!item.readAt && isOnline) markRead(item.id);
    openPath(item.path);
  };

  const actions = (
    <>
      {mayHaveUnread && (
        <IconButton icon={CheckCheck} label={t('markAllRead')} onPress={() => markRead(null)} />
      )}
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  );

  return (
    <Screen title={t('title')} actions={actions}>
      <PaginatedList
        query={query}
        isGrouped
        getKey={item => item.id}
        getSectionTitle={item => formatDay(item.createdAt)}
        header={<NotificationPermissionBanner />}
        emptyState={
          <EmptyState
            icon={Bell}
            accentIcons={[MessageCircle, CheckCheck]}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        renderItem={item => <InboxRow item={item} onPress={() => openItem(item)} />}
      />
    </Screen>
  );
};
