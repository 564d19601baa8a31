import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SearchX from 'lucide-react-native/icons/search-x';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationRow } from '@/components/chat/ConversationRow';
import { RefusedMessagesCard } from '@/components/chat/RefusedMessagesCard';
import { EmptyState, FloatingButton, PaginatedList, Screen, SearchField } from '@/components/ui';
import { useConversationListQuery } from '@/hooks/chat/useChatQueries';

export const ChatListScreen = () => {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const query = useConversationListQuery(search);
  const createAction = {
    label: t('newChat.title'),
    icon: SquarePen,
    onPress: () => navigation.navigate('NewChat'),
  };

  return (
    <Screen
      variant="tab"
      title={t('common:tabs.ChatList')}
      floatingAction={query.items.length > 0 && <FloatingButton {...createAction} />}
    >
      <PaginatedList
        query={query}
        isGrouped
        getKey={conversation => conversation.id}
        header={
          <>
            <SearchField placeholder={t('searchChats')} value={search} onChangeText={setSearch} />
            <RefusedMessagesCard />
          </>
        }
        emptyState={
          search ? (
            <EmptyState icon={SearchX} tone="gray" title={t('common:noResults')} />
          ) : (
            <EmptyState
              icon={MessagesSquare}
              accentIcons={[Paperclip, Users]}
              tone="cyan"
              title={t('empty.title')}
              message={t('empty.message')}
              action={createAction}
            />
          )
        }
        renderItem={conversation => <ConversationRow conversation={conversation} />}
      />
    </Screen>
  );
};
