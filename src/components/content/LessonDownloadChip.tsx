import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui';
import {
  useDeleteDownloads,
  useLessonDownloadQuery,
  useStartDownload,
} from '@/hooks/content/useLessonDownloads';
import type { LessonDetail } from '@/services/api/generated/types.gen';
import { activeDownloads } from '@/services/lessonDownloads';
import { askConfirmation } from '@/store/feedback';
import { formatFileSize } from '@/utils/files';

export const LessonDownloadChip = ({ lesson }: { lesson: LessonDetail }) => {
  const { t } = useTranslation(['content', 'files', 'common']);
  const download = useLessonDownloadQuery(lesson.id).data;
  const activeDownload = useStore(activeDownloads, downloads => downloads[lesson.id]);
  const start = useStartDownload();
  const deletion = useDeleteDownloads();

  if (activeDownload) {
    const percent = Math.round(activeDownload.progress * 100);
    return (
      <Chip icon={X} label={t('files:downloading', { percent })} onPress={activeDownload.cancel} />
    );
  }
  if (download?.revision !== lesson.content?.revision) {
    return (
      <Chip
        icon={download ? RefreshCw : Download}
        label={download ? t('downloads.update') : t('downloads.start')}
        onPress={() => start.mutate(lesson)}
      />
    );
  }

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('downloads.removeTitle'),
      message: t('downloads.removeMessage', { size: formatFileSize(download?.sizeBytes ?? 0) }),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate([lesson.id]);
  };
  return (
    <Chip icon={CircleCheck} isSelected label={t('downloads.saved')} onPress={confirmDeletion} />
  );
};
