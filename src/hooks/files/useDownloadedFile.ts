import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { DOWNLOADED_ONCE } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import type { FileRef } from '@/services/api/generated/types.gen';
import { downloadFileRef } from '@/services/fileTransfers';

/** The device's copy of `file`. Once downloaded, it opens offline. */
export const useDownloadedFile = (file: FileRef) => {
  const adapters = useAdapters();
  const { userId } = useMembership();
  const [progress, setProgress] = useState(0);

  const query = useQuery({
    queryKey: ['downloadedFile', file.id],
    queryFn: async ({ signal }) => {
      const options = { signal, onProgress: setProgress };
      const localFile = await downloadFileRef(adapters, userId, file, options);
      return { localFile, uri: await adapters.fileStore.getUri(localFile.path) };
    },
    networkMode: 'always',
    ...DOWNLOADED_ONCE,
  });

  return { query, progress };
};
