import type { LocalFile } from '@/adapters/files';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { getErrorMessage, getRefusal } from '@/services/api/errors';
import { importRoster } from '@/services/api/generated/sdk.gen';
import type { ImportedStudent } from '@/services/api/generated/types.gen';
import { zRosterPreview } from '@/services/api/generated/zod.gen';
import { postFile } from '@/services/fileTransfers';
import { createLocalFile, deleteLocalFile } from '@/services/localFiles';

// A large school takes longer to save than an ordinary request may.
const IMPORT_TIMEOUT_MS = 120_000;

/** `homeroomId` applies to the rows that name no homeroom. */
export const useRosterImport = (homeroomId: string | undefined) => {
  const adapters = useAdapters();
  const { orgId, userId } = useMembership();

  const toLocalFile = (source: LocalFile | string) =>
    typeof source === 'string'
      ? createLocalFile(adapters, userId, {
          name: 'roster.txt',
          mime: 'text/plain',
          content: source,
          encoding: 'utf8',
        })
      : source;

  const preview = useApiMutation({
    mutationFn: async (source: LocalFile | string) => {
      const file = await toLocalFile(source);
      // The file can hold national IDs, so the app's copy stays only while a retry may need it.
      try {
        const result = await postFile(adapters, {
          path: `/orgs/${orgId}/roster-imports/preview`,
          file,
          fields: homeroomId ? { homeroomId } : {},
          responseSchema: zRosterPreview,
        });
        await deleteLocalFile(adapters, file);
        return result;
      } catch (error) {
        if (getRefusal(error) || file !== source) await deleteLocalFile(adapters, file);
        throw error;
      }
    },
    showRefusal: () => true,
    invalidatesQueries: false,
  });

  const saving = useApiMutation({
    mutationFn: async (students: ImportedStudent[]) => {
      const request = { path: { orgId }, body: { students }, timeout: IMPORT_TIMEOUT_MS };
      return (await importRoster(request)).data;
    },
  });

  const refusalMessage = getRefusal(preview.error) ? getErrorMessage(preview.error) : undefined;
  return { preview, refusalMessage, saving };
};
