import { useTranslation } from 'react-i18next';

import type { ChatMessagePreview } from '@/services/api/generated/types.gen';

export const getCallLabelKey = (call: { isMissed: boolean; isVideo: boolean }) => {
  if (call.isMissed) return 'call.missed';
  return call.isVideo ? 'call.video' : 'call.voice';
};

/** Returns a function that describes a message in one line. */
export const useMessagePreviewText = () => {
  const { t } = useTranslation('chat');

  return (preview: ChatMessagePreview) => {
    if (preview.kind === 'deleted') return t('deleted');
    if (preview.kind === 'call') return t(getCallLabelKey(preview));
    return preview.isImage ? t('photo') : preview.text.replace(/\s+/g, ' ');
  };
};
