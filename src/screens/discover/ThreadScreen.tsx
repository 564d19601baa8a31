import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ComposerLayout } from '@/components/chat/Composer';
import { LinkedText } from '@/components/chat/LinkedText';
import { CommentComposer } from '@/components/discover/CommentComposer';
import { PostActions } from '@/components/discover/PostActions';
import { PostHeader } from '@/components/discover/PostHeader';
import { ThreadCard } from '@/components/discover/ThreadCard';
import { Column, PaginatedList, QueryScreen, Screen, SectionHeader, Text } from '@/components/ui';
import { useSheetSubject } from '@/hooks/chat/useSheetSubject';
import { useCommentListQuery, useThreadQuery } from '@/hooks/discover/useDiscoverQueries';
import type { ScreenProps } from '@/routes';
import type { DiscoverPost } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme';

const COMMENT_AVATAR_SIZE = 34;

export const ThreadScreen = ({ navigation, route }: ScreenProps<'DiscoverThread'>) => {
  const { t } = useTranslation('discover');
  const { threadId } = route.params;
  const threadQuery = useThreadQuery(threadId);
  const commentQuery = useCommentListQuery(threadId);
  const sheet = useSheetSubject<DiscoverPost>();
  const refetchThread = () => Promise.all([threadQuery.refetch(), commentQuery.refetch()]);

  const renderComment = (comment: DiscoverPost) => (
    <Column gap="xs" style={styles.comment}>
      <PostHeader
        post={comment}
        avatarSize={COMMENT_AVATAR_SIZE}
        onShowActions={() => sheet.open(comment)}
      />
      <LinkedText text={comment.text} style={styles.commentText} />
    </Column>
  );

  return (
    <QueryScreen title={t('thread')} query={threadQuery}>
      {thread => (
        <ComposerLayout>
          <Screen title={t('thread')}>
            <PaginatedList
              query={{ ...commentQuery, refetch: refetchThread }}
              isGrouped
              getKey={comment => comment.id}
              renderItem={renderComment}
              emptyState={<Text color="mutedText">{t('noComments')}</Text>}
              header={
                <>
                  <ThreadCard thread={thread} isExpanded onShowActions={sheet.open} />
                  <SectionHeader title={t('commentCount', { count: thread.commentCount })} />
                </>
              }
            />
            <CommentComposer threadId={threadId} />
            <PostActions sheet={sheet} onThreadDeleted={navigation.goBack} />
          </Screen>
        </ComposerLayout>
      )}
    </QueryScreen>
  );
};

const styles = StyleSheet.create({
  comment: { paddingVertical: spacing.gap },
  commentText: { marginLeft: COMMENT_AVATAR_SIZE + spacing.gap },
});
