import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ComposerLayout } from '@/components/chat/Composer';
import { ConversationSubtitle } from '@/components/chat/ConversationSubtitle';
import { MessageActions } from '@/components/chat/MessageActions';
import { MessageComposer } from '@/components/chat/MessageComposer';
import { MessageList } from '@/components/chat/MessageList';
import { QueuedMessageActions } from '@/components/chat/QueuedMessageActions';
import { CallButtons } from '@/components/meetings/CallButtons';
import {
  EmptyState,
  IconButton,
  QueryScreen,
  QueryView,
  RefreshFailedBanner,
  RowSkeleton,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { useConversationQuery, useHistoryQuery } from '@/hooks/chat/useChatQueries';
import { useQueuedMessages } from '@/hooks/chat/useMessageQueue';
import { useReadMarker } from '@/hooks/chat/useReadMarker';
import { useSheetSubject } from '@/hooks/chat/useSheetSubject';
import type { ScreenProps } from '@/routes';
import type {
  ChatMessage,
  ChatMessagePreview,
  ConversationDetail,
} from '@/services/api/generated/types.gen';
import type { QueuedMessage } from '@/services/chat/messageQueue';

interface LoadedConversationProps {
  conversation: ConversationDetail;
  historyQuery: ReturnType<typeof useHistoryQuery>;
}

const LoadedConversation = ({ conversation, historyQuery }: LoadedConversationProps) => {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const conversationId = conversation.id;
  const queuedMessages = useQueuedMessages(message => message.conversationId === conversationId);
  const messageSheet = useSheetSubject<ChatMessage>();
  const queuedSheet = useSheetSubject<QueuedMessage>();
  const [replyTo, setReplyTo] = useState<ChatMessagePreview>();
  const pendingCount = queuedMessages.filter(message => !message.refusal).length;
  const hasMessages = historyQuery.items.length + queuedMessages.length > 0;

  useReadMarker(conversation, historyQuery.items[0]?.sequence ?? 0);

  return (
    <ComposerLayout>
      <Screen
        title={conversation.name}
        subtitle={<ConversationSubtitle conversation={conversation} />}
        offlineMessage={
          pendingCount > 0 ? t('offlinePending', { count: pendingCount }) : t('offline')
        }
        actions={
          <>
            {!conversation.contactRefusal && <CallButtons conversationId={conversationId} />}
            <IconButton
              icon={EllipsisVertical}
              label={t('info.title')}
              onPress={() => navigation.navigate('ConversationInfo', { conversationId })}
            />
          </>
        }
      >
        {hasMessages && !!historyQuery.error && <RefreshFailedBanner query={historyQuery} />}
        {hasMessages ? (
          <MessageList
            conversation={conversation}
            query={historyQuery}
            queuedMessages={queuedMessages}
            onShowActions={messageSheet.open}
            onShowQueuedActions={queuedSheet.open}
          />
        ) : (
          <ScrollContent>
            <QueryView query={historyQuery} skeleton={<RowSkeleton />}>
              {() => (
                <EmptyState
                  icon={MessageCircle}
                  tone="cyan"
                  title={t('noMessages.title')}
                  message={t('noMessages.message')}
                />
              )}
            </QueryView>
          </ScrollContent>
        )}
        <MessageComposer
          conversation={conversation}
          replyTo={replyTo}
          onClearReply={() => setReplyTo(undefined)}
        />
        {messageSheet.subject && (
          <MessageActions
            conversation={conversation}
            message={messageSheet.subject}
            sheet={messageSheet}
            onReply={setReplyTo}
          />
        )}
        <QueuedMessageActions sheet={queuedSheet} />
      </Screen>
    </ComposerLayout>
  );
};

export const ConversationScreen = ({ route }: ScreenProps<'Conversation'>) => {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const conversationQuery = useConversationQuery(conversationId);
  const historyQuery = useHistoryQuery(conversationId);

  return (
    <QueryScreen title={t('tabs.ChatList')} query={conversationQuery}>
      {conversation => (
        <LoadedConversation conversation={conversation} historyQuery={historyQuery} />
      )}
    </QueryScreen>
  );
};
