import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadFeed } from '@/components/discover/ThreadFeed';
import { EmptyState, FloatingButton, IconButton, Screen, Tabs } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useCanPost, useFeedQuery } from '@/hooks/discover/useDiscoverQueries';
import type { ScreenProps } from '@/routes';

export const DiscoverScreen = ({ navigation }: ScreenProps<'Discover'>) => {
  const { t } = useTranslation(['discover', 'chat', 'common']);
  const { userId, hasPermission } = useMembership();
  const [isFollowingOnly, setIsFollowingOnly] = useState(false);
  const query = useFeedQuery({ isFollowingOnly });
  const canPost = useCanPost() === true;
  const createAction = {
    label: t('newThread'),
    icon: Plus,
    onPress: () => navigation.navigate('DiscoverThreadForm'),
  };

  const emptyState = isFollowingOnly ? (
    <EmptyState
      icon={Users}
      accentIcons={[Heart, Compass]}
      tone="pink"
      title={t('emptyFollowing.title')}
      message={t('emptyFollowing.message')}
      action={{ label: t('emptyFollowing.action'), onPress: () => setIsFollowingOnly(false) }}
    />
  ) : (
    <EmptyState
      icon={Compass}
      accentIcons={[Heart, Images]}
      tone="pink"
      title={t('empty.title')}
      message={canPost ? t('empty.author') : t('empty.reader')}
      action={canPost && createAction}
    />
  );

  return (
    <Screen
      title={t('title')}
      floatingAction={canPost && query.items.length > 0 && <FloatingButton {...createAction} />}
      actions={
        <>
          {hasPermission('moderate') && (
            <IconButton
              icon={ShieldCheck}
              label={t('chat:moderation.title')}
              onPress={() => navigation.navigate('ModerationList')}
            />
          )}
          <IconButton
            icon={CircleUserRound}
            label={t('profile.own')}
            onPress={() => navigation.navigate('DiscoverProfile', { userId })}
          />
        </>
      }
    >
      <Tabs
        variant="underlined"
        value={isFollowingOnly}
        onChange={setIsFollowingOnly}
        options={[
          { value: false, label: t('common:all') },
          { value: true, label: t('following') },
        ]}
      />
      <ThreadFeed key={String(isFollowingOnly)} query={query} emptyState={emptyState} />
    </Screen>
  );
};
