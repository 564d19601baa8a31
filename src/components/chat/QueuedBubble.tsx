import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { ProgressBar, Text } from '@/components/ui';
import { translateErrorCode } from '@/i18n';
import type { Refusal } from '@/services/api/errors';
import type { QueuedMessage } from '@/services/chat/messageQueue';
import { joinDetails } from '@/utils/text';

import { Bubble, type BubbleStatus } from './Bubble';
import { FileSummary } from './FileSummary';
import { Quotation } from './Quotation';

export const useRefusalText = () => {
  const { t } = useTranslation('chat');
  return ({ code, params }: Refusal) =>
    code === 'not_found' ? t('status.noLongerMember') : translateErrorCode(code, params);
};

interface QueuedBubbleProps {
  message: QueuedMessage;
  onShowActions?: (message: QueuedMessage) => void;
}

export const QueuedBubble = ({ message, onShowActions }: QueuedBubbleProps) => {
  const { t } = useTranslation(['chat', 'files']);
  const getRefusalText = useRefusalText();
  const { text, file, replyTo, refusal, uploadProgress } = message;
  const isUploading = uploadProgress !== undefined;
  const pendingLabel = isUploading
    ? t('files:uploading', { percent: Math.round(uploadProgress * 100) })
    : t('status.pending');
  const status: BubbleStatus = refusal
    ? {
        label: joinDetails(t('status.notSent'), getRefusalText(refusal)),
        icon: CircleAlert,
        color: 'red',
      }
    : { label: pendingLabel, icon: Clock };

  return (
    <Bubble
      isOwn
      variant={file ? 'surface' : 'gradient'}
      status={status}
      onShowActions={() => onShowActions?.(message)}
    >
      {replyTo && <Quotation preview={replyTo} isOnGradient={!file} />}
      {file ? <FileSummary file={file} /> : <Text color="onGradient">{text}</Text>}
      {isUploading && (
        <ProgressBar label={pendingLabel} segments={[{ fraction: uploadProgress, tone: 'cyan' }]} />
      )}
    </Bubble>
  );
};
