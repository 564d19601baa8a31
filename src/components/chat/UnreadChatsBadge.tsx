import { CountBadge } from '@/components/ui';
import { useUnreadChatsQuery } from '@/hooks/chat/useChatQueries';

export const UnreadChatsBadge = () => <CountBadge count={useUnreadChatsQuery().data?.count ?? 0} />;
