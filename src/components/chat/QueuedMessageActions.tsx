import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import { useCopyAction } from '@/hooks/chat/useCopyAction';
import { useMessageQueue } from '@/hooks/chat/useMessageQueue';
import type { SheetSubject } from '@/hooks/chat/useSheetSubject';
import type { QueuedMessage } from '@/services/chat/messageQueue';
import { askConfirmation } from '@/store/feedback';

export const QueuedMessageActions = ({ sheet }: { sheet: SheetSubject<QueuedMessage> }) => {
  const { t } = useTranslation(['chat', 'common']);
  const queue = useMessageQueue();
  const message = sheet.subject;
  const copyAction = useCopyAction(message?.text ?? '');
  if (!message) return null;

  const confirmDiscard = async () => {
    const isConfirmed = await askConfirmation({
      title: t('discardMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) await queue.removeMessage(message.clientId);
  };

  return (
    <ActionSheet
      title={message.refusal ? t('status.notSent') : t('status.pending')}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      actions={[
        !!message.refusal && {
          label: t('sendAgain'),
          icon: RefreshCw,
          onPress: () => queue.retryMessage(message.clientId),
        },
        copyAction,
        { label: t('common:delete'), icon: Trash, isDestructive: true, onPress: confirmDiscard },
      ]}
    />
  );
};
