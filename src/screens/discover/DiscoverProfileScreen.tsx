import Ban from 'lucide-react-native/icons/ban';
import Compass from 'lucide-react-native/icons/compass';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { ProfileCard } from '@/components/discover/ProfileCard';
import { ThreadFeed } from '@/components/discover/ThreadFeed';
import { EmptyState, IconButton, QueryScreen, Screen } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscoverProfileQuery, useFeedQuery } from '@/hooks/discover/useDiscoverQueries';
import { useBlocking } from '@/hooks/moderation/useBlocking';
import type { ScreenProps } from '@/routes';

export const DiscoverProfileScreen = ({ navigation, route }: ScreenProps<'DiscoverProfile'>) => {
  const { t } = useTranslation(['discover', 'chat']);
  const { userId } = route.params;
  const isOwn = userId === useMembership().userId;
  const profileQuery = useDiscoverProfileQuery(userId);
  const feedQuery = useFeedQuery({ authorId: userId });
  const { confirmBlock } = useBlocking();
  const title = isOwn ? t('profile.own') : t('profile.title');

  return (
    <QueryScreen title={title} query={profileQuery}>
      {profile => (
        <Screen
          title={title}
          actions={
            <>
              {isOwn && (
                <IconButton
                  icon={UserX}
                  label={t('chat:block.listTitle')}
                  onPress={() => navigation.navigate('BlockedPeople')}
                />
              )}
              {profile.allowedActions.includes('block') && (
                <IconButton
                  icon={Ban}
                  label={t('chat:block.action')}
                  color="mutedText"
                  onPress={() => confirmBlock(profile)}
                />
              )}
            </>
          }
        >
          <ThreadFeed
            query={feedQuery}
            header={<ProfileCard profile={profile} />}
            emptyState={
              profile.allowedActions.includes('unblock') ? (
                <EmptyState icon={Ban} tone="gray" title={t('chat:block.notice')} />
              ) : (
                <EmptyState icon={Compass} tone="pink" title={t('empty.title')} />
              )
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
};
