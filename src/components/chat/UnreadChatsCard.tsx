import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup } from '@/components/ui';
import type { UnreadChatSummary } from '@/services/api/generated/types.gen';
import { openPath } from '@/store/pendingLink';

export const UnreadChatsCard = ({ summary }: { summary: UnreadChatSummary }) => {
  const { t } = useTranslation('chat');
  if (summary.count === 0) return null;

  return (
    <RowGroup>
      <ListRow
        title={t('newMessages', { count: summary.count })}
        subtitle={summary.conversationNames.join(', ')}
        leading={<IconTile icon={MessageCircle} tone="cyan" />}
        onPress={() => openPath('chats')}
      />
    </RowGroup>
  );
};
