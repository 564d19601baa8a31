import type { FileRef } from '@/services/api/generated/types.gen';
import { toAttachment } from '@/services/attachmentUploads';

import { useAttachments, type AttachmentControls } from './useAttachments';

/** Returns controls in which adding a file replaces the current one. */
export const limitToOneFile = (controls: AttachmentControls): AttachmentControls => ({
  ...controls,
  addFiles: files => {
    if (files.length === 0) return;
    controls.fileIds.forEach(controls.removeAttachment);
    controls.addFiles(files.slice(0, 1));
  },
});

/** `useAttachments` for a field that holds one file. */
export const useSingleAttachment = (savedFile: FileRef | null | undefined) => {
  const controls = useAttachments(savedFile ? [toAttachment(savedFile)] : []);
  const [attachment] = controls.attachments;

  return {
    ...limitToOneFile(controls),
    uploadedFile: attachment?.status === 'uploaded' ? attachment.file : null,
    hasChanged: attachment?.id !== savedFile?.id,
  };
};
