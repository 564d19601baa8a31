import { useEffect, useState } from 'react';

import { useDraft } from '@/hooks/forms/useDraft';
import type { StudentSubmission } from '@/services/api/generated/types.gen';
import type { Attachment } from '@/services/attachmentUploads';

export interface SubmissionDraft {
  /** The id that the version will have on the server. */
  id: string;
  text: string;
  attachments: Attachment[];
}

/** Equal for two pieces of work that have the same text and the same files in the same order. */
export const getContentKey = (text: string, files: { id: string }[]) =>
  JSON.stringify([text.trim(), files.map(file => file.id)]);

/** The student's unsent work. A draft that the server has since received is removed. */
export const useSubmissionDraft = (assignmentId: string, { versions }: StudentSubmission) => {
  const { storedDraft, saveDraft } = useDraft<SubmissionDraft>(`submission:${assignmentId}`);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const isSent =
    !!storedDraft &&
    versions.some(
      ({ id, text, files }) =>
        id === storedDraft.id &&
        getContentKey(text, files) === getContentKey(storedDraft.text, storedDraft.attachments)
    );

  useEffect(() => {
    if (isSent) void saveDraft(null);
  }, [isSent, saveDraft]);

  return {
    isLoading: storedDraft === undefined,
    draft: isSent || isDiscarded ? null : (storedDraft ?? null),
    saveDraft,
    discardDraft: () => {
      setIsDiscarded(true);
      void saveDraft(null);
    },
  };
};

export type SubmissionDraftControls = ReturnType<typeof useSubmissionDraft>;
