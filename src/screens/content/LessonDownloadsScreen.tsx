import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LessonRow } from '@/components/content/LessonRow';
import {
  Button,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  PaginatedList,
  RowGroup,
  Screen,
} from '@/components/ui';
import { useDeleteDownloads, useLessonDownloadsQuery } from '@/hooks/content/useLessonDownloads';
import type { ScreenProps } from '@/routes';
import { activeDownloads, type LessonDownload } from '@/services/lessonDownloads';
import { askConfirmation } from '@/store/feedback';
import { formatFileSize } from '@/utils/files';

const formatTotalSize = (downloads: LessonDownload[]) =>
  formatFileSize(downloads.reduce((total, download) => total + download.sizeBytes, 0));

const ActiveDownloads = () => {
  const { t } = useTranslation(['files', 'common']);
  const downloads = Object.values(useStore(activeDownloads));

  return (
    downloads.length > 0 && (
      <RowGroup>
        {downloads.map(({ lesson, progress, cancel }) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            subtitle={t('downloading', { percent: Math.round(progress * 100) })}
            trailing={null}
            actions={<IconButton icon={X} label={t('common:cancel')} onPress={cancel} />}
          />
        ))}
      </RowGroup>
    )
  );
};

export const LessonDownloadsScreen = ({ navigation }: ScreenProps<'LessonDownloads'>) => {
  const { t } = useTranslation(['content', 'common']);
  const query = useLessonDownloadsQuery();
  const deletion = useDeleteDownloads();
  const items = [...(query.data ?? [])].sort((first, second) => second.sizeBytes - first.sizeBytes);

  const confirmDeletion = async (title: string, downloads: LessonDownload[]) => {
    const isConfirmed = await askConfirmation({
      title,
      message: t('downloads.removeMessage', { size: formatTotalSize(downloads) }),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(downloads.map(download => download.lesson.id));
  };

  const usage = (
    <RowGroup>
      <ListRow
        title={t('downloads.spaceUsed', { size: formatTotalSize(items) })}
        subtitle={t('downloads.lessonCount', { count: items.length })}
        leading={<IconTile icon={HardDrive} tone="cyan" />}
        actions={
          <Button
            variant="danger"
            isCompact
            label={t('downloads.removeAll')}
            onPress={() => confirmDeletion(t('downloads.removeAllTitle'), items)}
          />
        }
      />
    </RowGroup>
  );

  return (
    <Screen title={t('downloads.title')} offlineMessage={t('downloads.offline')}>
      <PaginatedList
        query={{ ...query, items }}
        isGrouped
        getKey={download => download.lesson.id}
        header={
          <>
            {items.length > 0 && usage}
            <ActiveDownloads />
          </>
        }
        emptyState={
          <EmptyState
            icon={Download}
            accentIcons={[WifiOff, Play]}
            title={t('downloads.emptyTitle')}
            message={t('downloads.emptyMessage')}
            action={{ label: t('browse'), onPress: () => navigation.popTo('LessonCatalogue') }}
          />
        }
        renderItem={download => (
          <LessonRow
            lesson={download.lesson}
            subtitle={`${t(`kinds.${download.lesson.kind}`)} · ${formatFileSize(download.sizeBytes)}`}
            trailing={null}
            onPress={() => navigation.navigate('Lesson', { itemId: download.lesson.id })}
            actions={
              <IconButton
                icon={Trash}
                label={t('picker.remove', { title: download.lesson.title })}
                color="mutedText"
                onPress={() => confirmDeletion(t('downloads.removeTitle'), [download])}
              />
            }
          />
        )}
      />
    </Screen>
  );
};
