import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useAdapters } from '@/hooks/app/useServices';
import type { LessonDetail } from '@/services/api/generated/types.gen';
import {
  deleteLessonDownload,
  downloadLesson,
  listLessonDownloads,
  readLessonDownload,
} from '@/services/lessonDownloads';
import { showToast } from '@/store/feedback';

import { useMemberScope } from './useMemberScope';

/** Options of a query that reads only the device. */
export const DEVICE_QUERY = { networkMode: 'always', staleTime: 0, gcTime: 0 } as const;

export const useLessonDownloadsQuery = () => {
  const scope = useMemberScope();
  return useQuery({
    queryKey: ['lessonDownloads'],
    queryFn: () => listLessonDownloads(scope),
    ...DEVICE_QUERY,
  });
};

export const useLessonDownloadQuery = (itemId: string) => {
  const adapters = useAdapters();
  const scope = useMemberScope();
  return useQuery({
    queryKey: ['lessonDownloads', itemId],
    queryFn: () => readLessonDownload(adapters, scope, itemId),
    ...DEVICE_QUERY,
  });
};

export const useStartDownload = () => {
  const { t } = useTranslation('content');
  const adapters = useAdapters();
  const scope = useMemberScope();
  return useApiMutation({
    mutationFn: (lesson: LessonDetail) => downloadLesson(adapters, scope, lesson),
    onSuccess: isComplete => {
      if (isComplete) showToast({ kind: 'success', message: t('downloads.complete') });
    },
  });
};

export const useDeleteDownloads = () => {
  const adapters = useAdapters();
  const scope = useMemberScope();
  return useApiMutation({
    mutationFn: (itemIds: string[]) =>
      Promise.all(itemIds.map(itemId => deleteLessonDownload(adapters, scope, itemId))),
  });
};
