import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import type { LocalFile } from '@/adapters/files';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { useFilePicker } from '@/hooks/files/useFilePicker';
import type { FileRef } from '@/services/api/generated/types.gen';
import { uploadLocalFile } from '@/services/fileTransfers';
import { deleteLocalFile } from '@/services/localFiles';

/** Picks one photo and uploads it. A failure offers Retry. */
export const useImageUpload = (onUploaded: (file: FileRef) => void) => {
  const adapters = useAdapters();
  const { orgId } = useMembership();
  const pickFiles = useFilePicker();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  const mutation = useApiMutation({
    mutationFn: async (upload: { id: string; file: LocalFile }) => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setProgress(0);
      try {
        const options = { orgId, signal, onProgress: setProgress };
        return await uploadLocalFile(adapters, { ...upload, ...options });
      } catch (error) {
        if (signal.aborted) return null;
        throw error;
      }
    },
    onSuccess: (uploadedFile, { file }) => {
      if (uploadedFile) onUploaded(uploadedFile);
      void deleteLocalFile(adapters, file);
    },
    invalidatesQueries: false,
  });

  const pickImage = async () => {
    const [file] = await pickFiles('photos');
    if (file) mutation.mutate({ id: randomUUID(), file });
  };

  return {
    pickImage,
    progress,
    isUploading: mutation.isPending,
    cancelUpload: () => controllerRef.current?.abort(),
  };
};
