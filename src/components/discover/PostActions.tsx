import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useCopyAction } from '@/hooks/chat/useCopyAction';
import type { SheetSubject } from '@/hooks/chat/useSheetSubject';
import { useBlocking } from '@/hooks/moderation/useBlocking';
import {
  deleteThread,
  deleteThreadComment,
  reportThread,
  reportThreadComment,
} from '@/services/api/generated/sdk.gen';
import type {
  DiscoverPost,
  DiscoverThread,
  ModerationReportCreate,
} from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';

const isThread = (post: DiscoverPost): post is DiscoverThread => 'images' in post;

interface PostActionsProps {
  sheet: SheetSubject<DiscoverPost>;
  onThreadDeleted?: () => void;
}

/** The options of a thread or a comment. */
export const PostActions = ({ sheet, onThreadDeleted }: PostActionsProps) => {
  const { t } = useTranslation(['discover', 'chat', 'common']);
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const { confirmBlock } = useBlocking();
  const post = sheet.subject;
  const copyAction = useCopyAction(post?.text ?? '');
  const [isReporting, setIsReporting] = useState(false);
  const deletion = useApiMutation({
    mutationFn: (target: DiscoverPost) =>
      isThread(target)
        ? deleteThread({ path: { orgId, threadId: target.id } })
        : deleteThreadComment({ path: { orgId, commentId: target.id } }),
    onSuccess: (_response, target) => isThread(target) && onThreadDeleted?.(),
  });
  if (!post) return null;
  const { id, author, allowedActions } = post;

  const sendReport = (body: ModerationReportCreate) =>
    isThread(post)
      ? reportThread({ path: { orgId, threadId: id }, body })
      : reportThreadComment({ path: { orgId, commentId: id }, body });

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: isThread(post) ? t('deleteThread') : t('deleteComment'),
      message: t('deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(post);
  };

  return (
    <>
      <ActionSheet
        title={author.displayName}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        actions={[
          isThread(post) &&
            allowedActions.includes('edit') && {
              label: t('common:edit'),
              icon: Pencil,
              onPress: () => navigation.navigate('DiscoverThreadForm', { thread: post }),
            },
          copyAction,
          allowedActions.includes('report') && {
            label: t('chat:report.action'),
            icon: Flag,
            onPress: () => setIsReporting(true),
          },
          allowedActions.includes('block') && {
            label: t('chat:block.action'),
            icon: Ban,
            isDestructive: true,
            onPress: () => confirmBlock(author),
          },
          allowedActions.includes('delete') && {
            label: t('common:delete'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      <ReportSheet
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
        sendReport={sendReport}
      />
    </>
  );
};
