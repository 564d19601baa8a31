import type { LocalFile } from '@/adapters/files';
import { useAttachments } from '@/hooks/files/useAttachments';
import type { FileRef } from '@/services/api/generated/types.gen';
import { toAttachment } from '@/services/attachmentUploads';

/** `useAttachments` for a field that holds one file. Adding a file replaces it. */
export const useSingleAttachment = (savedFile: FileRef | null | undefined) => {
  const controls = useAttachments(savedFile ? [toAttachment(savedFile)] : []);
  const [attachment] = controls.attachments;

  const replaceFile = (files: LocalFile[]) => {
    if (files.length === 0) return;
    controls.fileIds.forEach(controls.removeAttachment);
    controls.addFiles(files.slice(0, 1));
  };

  return {
    ...controls,
    addFiles: replaceFile,
    uploadedFile: attachment?.status === 'uploaded' ? attachment.file : null,
    hasChanged: attachment?.id !== savedFile?.id,
  };
};
