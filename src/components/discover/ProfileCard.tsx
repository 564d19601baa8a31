import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Badge,
  Button,
  Card,
  Column,
  getNameTone,
  Gradient,
  Row,
  Text,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useBlocking } from '@/hooks/moderation/useBlocking';
import { createConversationMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { followMember, unfollowMember } from '@/services/api/generated/sdk.gen';
import type { DiscoverProfile } from '@/services/api/generated/types.gen';
import { createStylesHook, radii, spacing } from '@/theme';

const COUNT_NAMES = ['threadCount', 'followerCount', 'followingCount'] as const;

const ProfileActions = ({ profile }: { profile: DiscoverProfile }) => {
  const { t } = useTranslation(['discover', 'chat']);
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const { unblockPerson } = useBlocking();
  const { id: userId, allowedActions } = profile;
  const isFollowed = allowedActions.includes('unfollow');
  const follow = useApiMutation({
    mutationFn: (shouldFollow: boolean) =>
      (shouldFollow ? followMember : unfollowMember)({ path: { orgId, userId } }),
  });
  const chat = useApiMutation({
    ...createConversationMutation(),
    onSuccess: ({ id }) => navigation.navigate('Conversation', { conversationId: id }),
  });

  if (allowedActions.includes('unblock')) {
    return (
      <Button
        variant="outline"
        label={t('chat:block.unblock')}
        onPress={() => unblockPerson(userId)}
      />
    );
  }
  if (allowedActions.length === 0) return null;
  return (
    <Row>
      <Button
        fill
        variant={isFollowed ? 'secondary' : 'gradient'}
        icon={isFollowed ? Check : UserPlus}
        label={isFollowed ? t('profile.following') : t('profile.follow')}
        isBusy={follow.isPending}
        onPress={() => follow.mutate(!isFollowed)}
      />
      {allowedActions.includes('message') && (
        <Button
          fill
          variant="outline"
          icon={MessageCircle}
          label={t('profile.message')}
          isBusy={chat.isPending}
          onPress={() =>
            chat.mutate({ path: { orgId }, body: { id: randomUUID(), memberIds: [userId] } })
          }
        />
      )}
    </Row>
  );
};

export const ProfileCard = ({ profile }: { profile: DiscoverProfile }) => {
  const { t } = useTranslation(['discover', 'common']);
  const styles = useStyles();
  const tone = getNameTone(profile.displayName);

  return (
    <Card style={styles.card}>
      <Gradient hasRings tone={tone} style={styles.cover} />
      <Column align="center" gap="xs">
        <View style={styles.avatarRing}>
          <Avatar person={profile} size={84} />
        </View>
        <Text variant="header" align="center">
          {profile.displayName}
        </Text>
        <Badge tone={tone} label={t(`common:roles.${profile.role}`)} />
      </Column>
      <Row>
        {COUNT_NAMES.map(name => (
          <Column key={name} accessible fill align="center" gap="none">
            <Text variant="header">{profile[name]}</Text>
            <Text variant="secondary">{t(`profile.${name}`)}</Text>
          </Column>
        ))}
      </Row>
      <ProfileActions profile={profile} />
    </Card>
  );
};

const useStyles = createStylesHook(palette => ({
  card: { paddingTop: 44, overflow: 'hidden' },
  cover: { position: 'absolute', top: 0, left: 0, right: 0, height: 90 },
  avatarRing: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: palette.surface },
}));
