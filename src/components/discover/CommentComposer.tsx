import { randomUUID } from 'expo-crypto';
import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer, ComposerBar, type ComposerHandle } from '@/components/chat/Composer';
import { Banner } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useCanPost } from '@/hooks/discover/useDiscoverQueries';
import { createThreadCommentMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { DiscoverCommentCreate } from '@/services/api/generated/types.gen';
import { zDiscoverCommentCreate } from '@/services/api/generated/zod.gen';

export const CommentComposer = ({ threadId }: { threadId: string }) => {
  const { t } = useTranslation('discover');
  const { orgId } = useMembership();
  const canPost = useCanPost();
  const composerRef = useRef<ComposerHandle>(null);
  // The server may have stored it, so sending the same text again reuses its id.
  const failedComment = useRef<DiscoverCommentCreate>(null);
  const creation = useApiMutation({
    ...createThreadCommentMutation(),
    onSuccess: (_, { body }) => {
      if (failedComment.current?.id === body.id) composerRef.current?.removeSentText(body.text);
      failedComment.current = null;
    },
  });

  const sendComment = async (text: string) => {
    const body =
      failedComment.current?.text === text ? failedComment.current : { id: randomUUID(), text };
    try {
      await creation.mutateAsync({ path: { orgId, threadId }, body });
      return true;
    } catch {
      failedComment.current = body;
      return false;
    }
  };

  if (canPost === false) {
    return (
      <ComposerBar>
        <Banner tone="gray" icon={Lock} title={t('errors.student_posts_disabled')} />
      </ComposerBar>
    );
  }
  return (
    <Composer
      ref={composerRef}
      label={t('writeComment')}
      draftName={`comment:${threadId}`}
      textSchema={zDiscoverCommentCreate.shape.text}
      onSend={sendComment}
    />
  );
};
