import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LinkedText } from '@/components/chat/LinkedText';
import { Card, Icon, Row, Text, Touchable } from '@/components/ui';
import { useThreadLike } from '@/hooks/discover/useThreadLike';
import type { DiscoverThread } from '@/services/api/generated/types.gen';
import { sizes, spacing, usePalette } from '@/theme';
import { playLightHaptic } from '@/utils/haptics';

import { ImageGrid } from './ImageGrid';
import { PostHeader } from './PostHeader';

const FEED_LINE_COUNT = 6;

const LikeButton = ({ thread }: { thread: DiscoverThread }) => {
  const { t } = useTranslation('discover');
  const palette = usePalette();
  const setLike = useThreadLike();
  const { id: threadId, isLiked, likeCount } = thread;
  const likedColor = palette.tones.pink.foreground;

  const toggleLike = () => {
    playLightHaptic();
    setLike({ threadId, isLiked: !isLiked });
  };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isLiked}
      aria-label={t('likeCount', { count: likeCount })}
      onPress={toggleLike}
      style={styles.action}
    >
      <Heart
        size={20}
        color={isLiked ? likedColor : palette.mutedText}
        fill={isLiked ? likedColor : 'none'}
      />
      <Text variant="label" color={isLiked ? 'pink' : 'mutedText'}>
        {likeCount > 0 ? likeCount : t('like')}
      </Text>
    </Touchable>
  );
};

interface ThreadCardProps {
  thread: DiscoverThread;
  /** Shows the whole text, for the thread's own screen. */
  isExpanded?: boolean;
  onShowActions: (thread: DiscoverThread) => void;
}

export const ThreadCard = ({ thread, isExpanded, onShowActions }: ThreadCardProps) => {
  const { t } = useTranslation('discover');
  const navigation = useNavigation();
  const { text, images, commentCount } = thread;
  const openThread = () => navigation.navigate('DiscoverThread', { threadId: thread.id });

  return (
    <Card style={styles.card}>
      <PostHeader post={thread} avatarSize={42} onShowActions={() => onShowActions(thread)} />
      {!!text && isExpanded && <LinkedText text={text} />}
      {!!text && !isExpanded && (
        <Touchable onPress={openThread}>
          <LinkedText text={text} numberOfLines={FEED_LINE_COUNT} />
        </Touchable>
      )}
      {images.length > 0 && <ImageGrid images={images} />}
      <Row gap="gutter" style={styles.actions}>
        <LikeButton thread={thread} />
        {!isExpanded && (
          <Touchable
            aria-label={t('commentCount', { count: commentCount })}
            onPress={openThread}
            style={styles.action}
          >
            <Icon source={MessageCircle} color="mutedText" />
            <Text variant="label" color="mutedText">
              {commentCount > 0 ? commentCount : t('comment')}
            </Text>
          </Touchable>
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  actions: { marginTop: -spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
