import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useIsSocketConnected } from '@/hooks/chat/useConnectionState';
import { useTypingMember } from '@/hooks/chat/useTyping';
import type { ConversationDetail } from '@/services/api/generated/types.gen';
import { useIsPartnerOnline } from '@/store/presence';
import type { ColorName } from '@/theme';
import { getGivenName } from '@/utils/text';

/** Holds the typing state itself, so that a typing event re-renders only this line. */
export const ConversationSubtitle = ({ conversation }: { conversation: ConversationDetail }) => {
  const { t } = useTranslation(['chat', 'common']);
  const { partner, members } = conversation;
  const typingMember = useTypingMember(conversation.id);
  const isPartnerOnline = useIsPartnerOnline(partner);
  const isOnline = useIsOnline();
  const isConnected = useIsSocketConnected();

  const getStatus = (): { text: string; color?: ColorName } => {
    if (isOnline && !isConnected) return { text: t('connecting'), color: 'amber' };
    if (typingMember) {
      const name = getGivenName(typingMember.displayName);
      return { text: t('typing', { name }), color: 'primary' };
    }
    if (members.length === 0) return { text: '' };
    if (!partner) return { text: t('memberCount', { count: members.length }) };
    const role = members.find(({ id }) => id === partner.id)?.role;
    if (!role) return { text: t('formerMember') };
    if (isPartnerOnline) return { text: t('online'), color: 'green' };
    return { text: t(`common:roles.${role}`) };
  };
  const { text, color } = getStatus();

  return (
    <Text variant="secondary" color={color} numberOfLines={1}>
      {text}
    </Text>
  );
};
