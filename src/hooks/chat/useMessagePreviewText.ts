import { useTranslation } from 'react-i18next';

import { useMembership } from '@/hooks/app/useMembership';
import type { ChatMessage, ChatMessagePreview } from '@/services/api/generated/types.gen';
import { getGivenName } from '@/utils/text';

/** Whether a person wrote or attached it. The server writes the other kinds. */
export const hasContent = ({ kind }: Pick<ChatMessage, 'kind'>) =>
  kind === 'text' || kind === 'file';

export const isCallEntry = ({ kind }: Pick<ChatMessage, 'kind'>) =>
  kind === 'call' || kind === 'failedCall';

export const isGroupChange = (message: Pick<ChatMessage, 'kind'>) =>
  !hasContent(message) && !isCallEntry(message) && message.kind !== 'deleted';

/** Returns a function that describes a message in one line. */
export const useMessagePreviewText = () => {
  const { t } = useTranslation('chat');
  const { userId } = useMembership();

  return (message: ChatMessagePreview | ChatMessage) => {
    const { kind, text, senderName, subjectName, subjectCount } = message;
    const isOwn = message.senderId === userId;
    switch (kind) {
      case 'text':
      case 'file':
        return 'isImage' in message && message.isImage ? t('photo') : text.replace(/\s+/g, ' ');
      case 'deleted':
        return t('deleted');
      case 'failedCall':
        return t('call.failed');
      case 'call':
        if (message.isMissed) return isOwn ? t('call.unanswered') : t('call.missed');
        return message.isVideo ? t('call.video') : t('call.voice');
      default: {
        const otherCount = (subjectCount ?? 1) - 1;
        return t(`groupChange.${otherCount > 0 ? 'addedMany' : kind}`, {
          name: isOwn ? t('you') : getGivenName(senderName),
          subject: getGivenName(subjectName ?? ''),
          groupName: text,
          otherCount,
        });
      }
    }
  };
};
