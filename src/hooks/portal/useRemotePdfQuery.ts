import { useQuery } from '@tanstack/react-query';

import { DOWNLOADED_ONCE } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { buildLocalPath } from '@/services/localFiles';

/** Downloads a PDF from another host, without the session token, and returns its local URI. */
export const useRemotePdfQuery = (url: string) => {
  const { fileStore } = useAdapters();
  const { userId } = useMembership();

  return useQuery({
    queryKey: ['remotePdf', url],
    queryFn: async ({ signal }) => {
      // The file at an address can change, so each visit replaces the one copy.
      const path = buildLocalPath(userId, 'document.pdf', 'remote-pdf');
      await fileStore.downloadFile({ url, headers: {}, path, signal });
      return fileStore.getUri(path);
    },
    ...DOWNLOADED_ONCE,
  });
};
