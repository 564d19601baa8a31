import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { IconButton, type ListQueryState } from '@/components/ui';
import { useNextPage } from '@/hooks/api/useNextPage';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { isGroupChange } from '@/hooks/chat/useMessagePreviewText';
import type { ChatMessage, ConversationDetail } from '@/services/api/generated/types.gen';
import type { QueuedMessage } from '@/services/chat/messageQueue';
import { createStylesHook, radii, sizes, spacing, usePalette } from '@/theme';

import { MessageBubble } from './MessageBubble';
import { DaySeparator, GroupChangeEntry } from './MessageMarkers';
import { QueuedBubble } from './QueuedBubble';

// A reader within a fifth of a screen of the end follows new messages and the keyboard.
const SCROLL_ANCHOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

type ListItem = ChatMessage | QueuedMessage;

const isQueued = (item: ListItem) => 'clientId' in item;

const getItemId = (item: ListItem) => (isQueued(item) ? item.clientId : item.id);

const getItemType = (item: ListItem) => (isQueued(item) ? 'queued' : item.kind);

interface MessageListProps {
  conversation: ConversationDetail;
  query: ListQueryState<ChatMessage>;
  queuedMessages?: QueuedMessage[];
  highlightedSequence?: number;
  onShowActions?: (message: ChatMessage) => void;
  onShowQueuedActions?: (message: QueuedMessage) => void;
}

export const MessageList = (props: MessageListProps) => {
  const { conversation, query, queuedMessages = [], highlightedSequence } = props;
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const palette = usePalette();
  const { userId } = useMembership();
  const { toCalendarDate } = useDateFormatter();
  const { requestNextPage } = useNextPage(query);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const messages = [...query.items].reverse();
  const unsentMessages = queuedMessages.filter(
    ({ clientId }) => !messages.some(({ id }) => id === clientId)
  );
  const otherMembers = conversation.members.filter(({ id }) => id !== userId);
  const newestQueuedId = queuedMessages.at(-1)?.clientId;

  useEffect(() => {
    if (newestQueuedId) void listRef.current?.scrollToEnd({ animated: false });
  }, [newestQueuedId]);

  const renderMessage = (message: ChatMessage, previous: ChatMessage | undefined) => {
    const { sequence, sentAt, senderId } = message;
    const isSameDay = !!previous && toCalendarDate(previous.sentAt) === toCalendarDate(sentAt);
    const isContinuation = isSameDay && previous.senderId === senderId && !isGroupChange(previous);

    return (
      <View>
        {!isSameDay && <DaySeparator sentAt={sentAt} />}
        <View style={[styles.row, sequence === highlightedSequence && styles.highlighted]}>
          {isGroupChange(message) ? (
            <GroupChangeEntry message={message} />
          ) : (
            <MessageBubble
              message={message}
              isInGroup={conversation.kind === 'group'}
              isContinuation={isContinuation}
              readerCount={otherMembers.filter(member => member.readSequence >= sequence).length}
              onShowActions={props.onShowActions}
            />
          )}
        </View>
      </View>
    );
  };

  const renderItem = ({ item, index }: { item: ListItem; index: number }) =>
    isQueued(item) ? (
      <View style={styles.row}>
        <QueuedBubble message={item} onShowActions={props.onShowQueuedActions} />
      </View>
    ) : (
      renderMessage(item, messages[index - 1])
    );

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    setIsFarFromEnd(contentSize.height - contentOffset.y > 2 * layoutMeasurement.height);
    // Not `onStartReached`, which does not fire again while the list stays near its start.
    if (contentOffset.y < layoutMeasurement.height) requestNextPage();
  };

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={[...messages, ...unsentMessages]}
        keyExtractor={getItemId}
        getItemType={getItemType}
        renderItem={renderItem}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
      />
      {query.isFetchingNextPage && (
        <ActivityIndicator color={palette.primary} style={styles.spinner} />
      )}
      {isFarFromEnd && (
        <View style={styles.jumpButton}>
          <IconButton
            icon={ChevronDown}
            label={t('jumpToLatest')}
            onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  container: { flex: 1, width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  row: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  highlighted: { backgroundColor: palette.tones.amber.tint },
  spinner: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  jumpButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gap,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
