import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { createAttachmentUploads, type Attachment } from '@/services/attachmentUploads';

/** The files of a form. Unfinished `initialAttachments`, as from a draft, resume at mount. */
export const useAttachments = (initialAttachments: Attachment[] = []) => {
  const adapters = useAdapters();
  const { orgId } = useMembership();
  const [uploads] = useState(() => createAttachmentUploads(adapters, orgId, initialAttachments));
  const attachments = useStore(uploads.store);

  useEffect(() => {
    uploads.resumeUploads();
    return uploads.releaseLocalFiles;
  }, [uploads]);

  return {
    attachments,
    fileIds: attachments.map(attachment => attachment.id),
    areAllUploaded: attachments.every(attachment => attachment.status === 'uploaded'),
    addFiles: uploads.addFiles,
    retryAttachment: uploads.retryAttachment,
    removeAttachment: uploads.removeAttachment,
  };
};

export type AttachmentControls = ReturnType<typeof useAttachments>;
