import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useTranslation } from 'react-i18next';

import { MessageList } from '@/components/chat/MessageList';
import { Button, QueryScreen, QueryView, Screen } from '@/components/ui';
import { useConversationQuery, useFilteredMessagesQuery } from '@/hooks/chat/useChatQueries';
import type { ScreenProps } from '@/routes';

// Few enough that the message itself stays on the screen above them.
const LATER_MESSAGE_COUNT = 2;

/** A search result or a quoted message, in the history around it. */
export const MessageContextScreen = ({ navigation, route }: ScreenProps<'MessageContext'>) => {
  const { t } = useTranslation('chat');
  const { conversationId, sequence } = route.params;
  const conversationQuery = useConversationQuery(conversationId);
  const maxSequence = sequence + LATER_MESSAGE_COUNT;
  const query = useFilteredMessagesQuery(conversationId, { maxSequence });

  return (
    <QueryScreen title={t('earlierMessages')} query={conversationQuery}>
      {conversation => (
        <Screen
          title={conversation.name}
          subtitle={t('earlierMessages')}
          footer={
            <Button
              fill
              variant="secondary"
              icon={ArrowDown}
              label={t('backToLatest')}
              onPress={() => navigation.popTo('Conversation', { conversationId })}
            />
          }
        >
          <QueryView query={query}>
            {() => (
              <MessageList
                key={sequence}
                conversation={conversation}
                query={query}
                highlightedSequence={sequence}
              />
            )}
          </QueryView>
        </Screen>
      )}
    </QueryScreen>
  );
};
