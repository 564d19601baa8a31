import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Sheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { renameConversationMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ConversationDetail } from '@/services/api/generated/types.gen';
import { zConversationRename } from '@/services/api/generated/zod.gen';

interface RenameGroupSheetProps {
  conversation: ConversationDetail;
  isOpen: boolean;
  onClose: () => void;
}

export const RenameGroupSheet = ({ conversation, isOpen, onClose }: RenameGroupSheetProps) => {
  const { t } = useTranslation(['chat', 'common']);
  const { orgId } = useMembership();
  const { form, showRefusal } = useValidatedForm(zConversationRename, { name: conversation.name });
  const rename = useApiMutation({
    ...renameConversationMutation(),
    showRefusal,
    onSuccess: onClose,
  });
  const submit = form.handleSubmit(body =>
    rename.mutate({ path: { orgId, conversationId: conversation.id }, body })
  );

  return (
    <Sheet title={t('info.rename')} isOpen={isOpen} onClose={onClose}>
      <FormTextField control={form.control} name="name" label={t('groupName')} />
      <Button label={t('common:save')} isBusy={rename.isPending} onPress={submit} />
    </Sheet>
  );
};
