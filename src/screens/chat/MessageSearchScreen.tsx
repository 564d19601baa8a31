import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileIcon } from '@/components/files/FileIcon';
import { Avatar, EmptyState, ListRow, PaginatedList, Screen, SearchField } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useSettledValue } from '@/hooks/app/useSettledValue';
import { useFilteredMessagesQuery } from '@/hooks/chat/useChatQueries';
import type { ScreenProps } from '@/routes';
import { joinDetails } from '@/utils/text';

export const MessageSearchScreen = ({ navigation, route }: ScreenProps<'MessageSearch'>) => {
  const { t } = useTranslation(['chat', 'common']);
  const { formatDayAndTime } = useDateFormatter();
  const { conversationId } = route.params;
  const [typedSearch, setTypedSearch] = useState('');
  const search = useSettledValue(typedSearch.trim());
  const query = useFilteredMessagesQuery(conversationId, { search }, { isEnabled: !!search });

  return (
    <Screen title={t('search.title')}>
      <PaginatedList
        query={search ? query : { ...query, data: [] }}
        isGrouped
        getKey={message => message.id}
        header={
          <SearchField
            autoFocus
            placeholder={t('search.placeholder')}
            value={typedSearch}
            onChangeText={setTypedSearch}
          />
        }
        emptyState={
          search ? (
            <EmptyState icon={SearchX} tone="gray" title={t('common:noResults')} />
          ) : (
            <EmptyState icon={Search} title={t('search.prompt')} />
          )
        }
        renderItem={({ text, file, senderName, sentAt, sequence }) => (
          <ListRow
            title={file?.name ?? text}
            subtitle={joinDetails(senderName, formatDayAndTime(sentAt))}
            leading={
              file ? <FileIcon file={file} /> : <Avatar person={{ displayName: senderName }} />
            }
            onPress={() => navigation.navigate('MessageContext', { conversationId, sequence })}
          />
        )}
      />
    </Screen>
  );
};
