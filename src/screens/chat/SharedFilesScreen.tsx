import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { FileIcon } from '@/components/files/FileIcon';
import { describeFile } from '@/components/files/FileList';
import { EmptyState, ListRow, PaginatedList, Screen } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useFilteredMessagesQuery } from '@/hooks/chat/useChatQueries';
import type { ScreenProps } from '@/routes';
import { getGivenName, joinDetails } from '@/utils/text';

export const SharedFilesScreen = ({ navigation, route }: ScreenProps<'SharedFiles'>) => {
  const { t } = useTranslation('chat');
  const { formatDay } = useDateFormatter();
  const query = useFilteredMessagesQuery(route.params.conversationId, { hasFile: true });
  const items = query.items.flatMap(({ file, ...message }) => (file ? [{ ...message, file }] : []));
  const files = items.map(({ file }) => file);

  return (
    <Screen title={t('files.title')} subtitle={t('filesNeverExpire')}>
      <PaginatedList
        query={{ ...query, items }}
        isGrouped
        getKey={message => message.id}
        getSectionTitle={message => formatDay(message.sentAt)}
        emptyState={
          <EmptyState
            icon={FolderOpen}
            accentIcons={[FileText, Images]}
            title={t('files.emptyTitle')}
            message={t('files.emptyMessage')}
          />
        }
        renderItem={({ file, senderName }, index) => (
          <ListRow
            title={file.name}
            subtitle={joinDetails(describeFile(file), getGivenName(senderName))}
            leading={<FileIcon file={file} />}
            onPress={() => navigation.navigate('FileViewer', { files, index })}
          />
        )}
      />
    </Screen>
  );
};
