import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Column, CountBadge, Icon, Row, Text, Touchable } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { hasContent, useMessagePreviewText } from '@/hooks/chat/useMessagePreviewText';
import { useQueuedMessages } from '@/hooks/chat/useMessageQueue';
import type { ConversationSummary } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme';
import { getGivenName } from '@/utils/text';

import { ConversationAvatar } from './ConversationAvatar';

const usePreviewLine = ({ kind, lastMessage }: ConversationSummary) => {
  const { t } = useTranslation('chat');
  const { userId } = useMembership();
  const getPreviewText = useMessagePreviewText();
  if (!lastMessage) return t('noMessages.title');
  const text = getPreviewText(lastMessage);
  if (!hasContent(lastMessage)) return text;
  if (lastMessage.senderId === userId) return `${t('you')}: ${text}`;
  return kind === 'group' ? `${getGivenName(lastMessage.senderName)}: ${text}` : text;
};

export const ConversationRow = ({ conversation }: { conversation: ConversationSummary }) => {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { formatDay, formatTime, getDayOffset } = useDateFormatter();
  const { id, name, lastActivityAt, unreadCount, isMuted } = conversation;
  const previewLine = usePreviewLine(conversation);
  const pendingMessages = useQueuedMessages(item => item.conversationId === id && !item.refusal);
  const isToday = getDayOffset(lastActivityAt) === 0;
  const hasUnread = unreadCount > 0;

  return (
    <Touchable
      accessibilityHint={hasUnread ? t('newMessages', { count: unreadCount }) : undefined}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.row}
    >
      <ConversationAvatar conversation={conversation} size={50} />
      <Column fill gap="none">
        <Row gap="sm">
          <Row fill gap="xs">
            <Text variant="strong" numberOfLines={1}>
              {name}
            </Text>
            {isMuted && (
              <View role="img" aria-label={t('muted')}>
                <Icon source={BellOff} color="mutedText" size={14} />
              </View>
            )}
          </Row>
          <Text variant="caption" color={hasUnread ? 'primary' : 'mutedText'}>
            {isToday ? formatTime(lastActivityAt) : formatDay(lastActivityAt)}
          </Text>
        </Row>
        <Row gap="sm" justify="space-between">
          <Text variant="secondary" color={hasUnread ? 'text' : 'mutedText'} numberOfLines={1}>
            {previewLine}
          </Text>
          {pendingMessages.length > 0 ? (
            <Badge tone="amber" icon={Clock} label={t('status.pending')} />
          ) : (
            <CountBadge count={unreadCount} />
          )}
        </Row>
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
});
