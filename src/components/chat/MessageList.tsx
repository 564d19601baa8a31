import { useEffect, useRef } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';

import { Badge, type ListQueryState } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import type { ChatMessage, ConversationDetail } from '@/services/api/generated/types.gen';
import type { QueuedMessage } from '@/services/chat/messageQueue';
import { createStylesHook, sizes, spacing, usePalette } from '@/theme';

import { MessageBubble } from './MessageBubble';
import { QueuedBubble } from './QueuedBubble';

// A new message scrolls into view only for a reader who is this near the newest one.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

type ListItem = ChatMessage | QueuedMessage;

const isQueued = (item: ListItem) => 'clientId' in item;

const getItemId = (item: ListItem) => (isQueued(item) ? item.clientId : item.id);

interface MessageListProps {
  conversation: ConversationDetail;
  query: ListQueryState<ChatMessage>;
  queuedMessages?: QueuedMessage[];
  highlightedSequence?: number;
  onShowActions?: (message: ChatMessage) => void;
  onShowQueuedActions?: (message: QueuedMessage) => void;
}

/** An inverted list stays at its newest message when the keyboard opens. FlashList has none. */
export const MessageList = (props: MessageListProps) => {
  const { conversation, query, queuedMessages = [], highlightedSequence } = props;
  const styles = useStyles();
  const palette = usePalette();
  const { userId } = useMembership();
  const { formatDay, toCalendarDate } = useDateFormatter();
  const listRef = useRef<FlatList<ListItem>>(null);
  const unsentMessages = queuedMessages.filter(
    ({ clientId }) => !query.items.some(({ id }) => id === clientId)
  );
  const items: ListItem[] = [...unsentMessages.reverse(), ...query.items];
  const otherMembers = conversation.members.filter(({ id }) => id !== userId);
  const newestQueuedId = queuedMessages.at(-1)?.clientId;

  useEffect(() => {
    if (newestQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestQueuedId]);

  const isFirstOfDay = (message: ChatMessage, older: ListItem | undefined) =>
    !older || isQueued(older) || toCalendarDate(older.sentAt) !== toCalendarDate(message.sentAt);

  const renderItem = ({ item, index }: { item: ListItem; index: number }) =>
    isQueued(item) ? (
      <View style={styles.row}>
        <QueuedBubble message={item} onShowActions={props.onShowQueuedActions} />
      </View>
    ) : (
      <View>
        {isFirstOfDay(item, items[index + 1]) && (
          <View style={styles.day}>
            <Badge label={formatDay(item.sentAt)} />
          </View>
        )}
        <View style={[styles.row, item.sequence === highlightedSequence && styles.highlighted]}>
          <MessageBubble
            message={item}
            isInGroup={conversation.kind === 'group'}
            readerCount={otherMembers.filter(member => member.readSequence >= item.sequence).length}
            onShowActions={props.onShowActions}
          />
        </View>
      </View>
    );

  const loadOlderMessages = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
  };

  return (
    <FlatList
      ref={listRef}
      inverted
      data={items}
      keyExtractor={getItemId}
      renderItem={renderItem}
      initialNumToRender={15}
      onEndReached={query.isFetching || query.error ? undefined : loadOlderMessages}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator color={palette.primary} /> : null
      }
    />
  );
};

const useStyles = createStylesHook(palette => ({
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingVertical: spacing.sm,
  },
  row: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  highlighted: { backgroundColor: palette.tones.amber.tint },
  day: { alignItems: 'center', paddingVertical: spacing.sm },
}));
