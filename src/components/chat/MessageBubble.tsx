import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Download from 'lucide-react-native/icons/download';
import Phone from 'lucide-react-native/icons/phone';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Video from 'lucide-react-native/icons/video';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getNameTone, Icon, IconTile, RemoteImage, Row, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { hasContent, isCallEntry, useMessagePreviewText } from '@/hooks/chat/useMessagePreviewText';
import type { ChatMessage, FileRef } from '@/services/api/generated/types.gen';
import { radii, usePalette } from '@/theme';

import { Bubble, type BubbleStatus } from './Bubble';
import { FileSummary } from './FileSummary';
import { LinkedText } from './LinkedText';
import { Quotation } from './Quotation';

const PHOTO_WIDTH = 220;
const MIN_PHOTO_ASPECT_RATIO = 0.7;
const MAX_PHOTO_ASPECT_RATIO = 2;

const Attachment = ({ file }: { file: FileRef }) => {
  const { t } = useTranslation('chat');
  const backgroundColor = usePalette().tones.gray.tint;
  const { thumbnailUrl, width, height } = file;
  if (!thumbnailUrl || !width || !height) return <FileSummary file={file} icon={Download} />;
  const aspectRatio = Math.min(
    Math.max(width / height, MIN_PHOTO_ASPECT_RATIO),
    MAX_PHOTO_ASPECT_RATIO
  );

  return (
    <RemoteImage
      url={thumbnailUrl}
      accessibilityLabel={t('photo')}
      style={{ width: PHOTO_WIDTH, aspectRatio, borderRadius: radii.input, backgroundColor }}
    />
  );
};

const CallEntry = ({ message }: { message: ChatMessage }) => {
  const getPreviewText = useMessagePreviewText();
  const answeredIcon = message.isVideo ? Video : Phone;

  return (
    <Row>
      <IconTile
        icon={message.isMissed ? PhoneMissed : answeredIcon}
        tone={message.isMissed ? 'red' : 'green'}
        size={36}
      />
      <Text variant="strong">{getPreviewText(message)}</Text>
    </Row>
  );
};

const DeletionMarker = () => (
  <Row gap="sm">
    <Icon source={Ban} color="mutedText" size={16} />
    <Text color="mutedText">{useTranslation('chat').t('deleted')}</Text>
  </Row>
);

interface MessageBubbleProps {
  message: ChatMessage;
  isInGroup: boolean;
  /** The message above has the same sender, who is then not named again. */
  isContinuation: boolean;
  /** How many other members have read it. */
  readerCount: number;
  onShowActions?: (message: ChatMessage) => void;
}

const MessageBubbleView = (props: MessageBubbleProps) => {
  const { message, isInGroup, isContinuation, readerCount, onShowActions } = props;
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { formatTime } = useDateFormatter();
  const { conversationId, kind, text, file, replyTo, senderName } = message;
  const isOwn = message.senderId === useMembership().userId;
  const hasSenderName = isInGroup && !isOwn && !isContinuation;
  const isOnGradient = isOwn && kind === 'text';
  const isPhotoOnly = !!file?.thumbnailUrl && !hasSenderName && !replyTo && !text;
  const plainVariant = isPhotoOnly ? 'bare' : 'surface';

  const readLabel = isInGroup ? t('status.readBy', { count: readerCount }) : t('status.read');
  const status: BubbleStatus =
    readerCount > 0
      ? { label: readLabel, icon: CheckCheck, color: 'primary' }
      : { label: t('status.sent'), icon: Check };

  const getPressHandler = () => {
    if (file) return () => navigation.navigate('FileViewer', { files: [file] });
    if (!replyTo) return undefined;
    return () =>
      navigation.navigate('MessageContext', { conversationId, sequence: replyTo.sequence });
  };

  return (
    <Bubble
      isOwn={isOwn}
      variant={isOnGradient ? 'gradient' : plainVariant}
      time={formatTime(message.sentAt)}
      status={isOwn && hasContent(message) ? status : undefined}
      onPress={getPressHandler()}
      onShowActions={
        hasContent(message) && onShowActions ? () => onShowActions(message) : undefined
      }
    >
      {hasSenderName && (
        <Text variant="badge" color={getNameTone(senderName)} numberOfLines={1}>
          {senderName}
        </Text>
      )}
      {replyTo && <Quotation preview={replyTo} isOnGradient={isOnGradient} />}
      {file && <Attachment file={file} />}
      {!!text && <LinkedText text={text} color={isOnGradient ? 'onGradient' : 'text'} />}
      {isCallEntry(message) && <CallEntry message={message} />}
      {(kind === 'deleted' || (kind === 'file' && !file)) && <DeletionMarker />}
    </Bubble>
  );
};

export const MessageBubble = memo(MessageBubbleView);
