import { useEffect } from 'react';

import { useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { getRefusal } from '@/services/api/errors';
import { getLessonOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { useDeleteDownloads, useLessonDownloadQuery } from './useLessonDownloads';

/** The server's lesson, or else its download. A download of a withdrawn lesson is deleted. */
export const useLessonQuery = (itemId: string) => {
  const { orgId } = useMembership();
  // Always refreshed, because another device may have moved the resume point.
  const query = useApiQuery({ ...getLessonOptions({ path: { orgId, itemId } }), staleTime: 0 });
  const download = useLessonDownloadQuery(itemId).data;
  const { mutate: deleteDownloads } = useDeleteDownloads();
  const isWithdrawn = query.data?.content === null || getRefusal(query.error)?.status === 404;
  const shouldDeleteDownload = !!download && isWithdrawn && !query.isFetching;

  useEffect(() => {
    if (shouldDeleteDownload) deleteDownloads([itemId]);
  }, [shouldDeleteDownload, deleteDownloads, itemId]);

  return { query: { ...query, data: query.data ?? download?.lesson }, localUris: download?.uris };
};
