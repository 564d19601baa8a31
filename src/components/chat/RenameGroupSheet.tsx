import { useTranslation } from 'react-i18next';

import { TextPromptSheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { renameConversationMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ConversationDetail } from '@/services/api/generated/types.gen';
import { zConversationRename } from '@/services/api/generated/zod.gen';

interface RenameGroupSheetProps {
  conversation: ConversationDetail;
  isOpen: boolean;
  onClose: () => void;
}

export const RenameGroupSheet = ({ conversation, isOpen, onClose }: RenameGroupSheetProps) => {
  const { t } = useTranslation('chat');
  const { orgId } = useMembership();
  const path = { orgId, conversationId: conversation.id };
  const rename = useApiMutation({ ...renameConversationMutation(), onSuccess: onClose });

  return (
    <TextPromptSheet
      title={t('info.rename')}
      label={t('groupName')}
      schema={zConversationRename.shape.name}
      defaultText={conversation.name}
      isOpen={isOpen}
      isBusy={rename.isPending}
      onClose={onClose}
      onSubmit={name => rename.mutate({ path, body: { name } })}
    />
  );
};
