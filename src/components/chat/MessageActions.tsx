import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Reply from 'lucide-react-native/icons/reply';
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
import { deleteChatMessageMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { reportChatMessage } from '@/services/api/generated/sdk.gen';
import type {
  ChatMessage,
  ChatMessagePreview,
  ConversationDetail,
} from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';

const toPreview = ({ file, ...message }: ChatMessage): ChatMessagePreview => ({
  ...message,
  text: file?.name ?? message.text,
  isImage: !!file?.thumbnailUrl,
});

interface MessageActionsProps {
  conversation: ConversationDetail;
  message: ChatMessage;
  sheet: SheetSubject<ChatMessage>;
  onReply: (preview: ChatMessagePreview) => void;
}

export const MessageActions = ({ conversation, message, sheet, onReply }: MessageActionsProps) => {
  const { t } = useTranslation(['chat', 'common']);
  const { orgId, userId } = useMembership();
  const { confirmBlock } = useBlocking();
  const copyAction = useCopyAction(message.text);
  const deletion = useApiMutation(deleteChatMessageMutation());
  const [isReporting, setIsReporting] = useState(false);
  const path = { orgId, messageId: message.id };
  const isOwn = message.senderId === userId;
  const canDelete = isOwn || conversation.allowedActions.includes('deleteAnyMessage');
  const sender = conversation.members.find(({ id }) => id === message.senderId);

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('deleteMessage.title'),
      message: t('deleteMessage.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path });
  };

  return (
    <>
      <ActionSheet
        title={t('message')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        actions={[
          !conversation.contactRefusal && {
            label: t('reply'),
            icon: Reply,
            onPress: () => onReply(toPreview(message)),
          },
          copyAction,
          !isOwn && { label: t('report.action'), icon: Flag, onPress: () => setIsReporting(true) },
          !!sender?.isBlockable && {
            label: t('block.action'),
            description: sender.displayName,
            icon: Ban,
            isDestructive: true,
            onPress: () => confirmBlock(sender),
          },
          canDelete && {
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
        sendReport={body => reportChatMessage({ path, body })}
      />
    </>
  );
};
