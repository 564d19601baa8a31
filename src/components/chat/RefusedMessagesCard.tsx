import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, ListRow, RowGroup } from '@/components/ui';
import { useQueuedMessages } from '@/hooks/chat/useMessageQueue';
import { useSheetSubject } from '@/hooks/chat/useSheetSubject';
import type { QueuedMessage } from '@/services/chat/messageQueue';
import { joinDetails } from '@/utils/text';

import { useRefusalText } from './QueuedBubble';
import { QueuedMessageActions } from './QueuedMessageActions';

/** Also reaches the messages of a conversation that the user can no longer open. */
export const RefusedMessagesCard = () => {
  const { t } = useTranslation('chat');
  const getRefusalText = useRefusalText();
  const messages = useQueuedMessages(message => !!message.refusal);
  const sheet = useSheetSubject<QueuedMessage>();

  return (
    <>
      {messages.length > 0 && (
        <RowGroup>
          {messages.map(message => (
            <ListRow
              key={message.clientId}
              title={message.file?.name ?? message.text}
              subtitle={joinDetails(
                message.conversationName,
                message.refusal && getRefusalText(message.refusal)
              )}
              leading={<IconTile icon={CircleAlert} tone="red" />}
              trailing={<Badge tone="red" label={t('status.notSent')} />}
              onPress={() => sheet.open(message)}
            />
          ))}
        </RowGroup>
      )}
      <QueuedMessageActions sheet={sheet} />
    </>
  );
};
