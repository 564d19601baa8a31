import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useMembership } from '@/hooks/app/useMembership';
import { useAttachments } from '@/hooks/files/useAttachments';
import {
  getAssignmentQueryKey,
  submitWorkMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { AssignmentDetail, StudentSubmission } from '@/services/api/generated/types.gen';
import { toAttachment } from '@/services/attachmentUploads';
import { playLightHaptic } from '@/utils/haptics';

import { getContentKey, type SubmissionDraftControls } from './useSubmissionDraft';

/** The student's answer, which starts from their draft or their last version. */
export const useSubmissionEditor = (
  assignmentId: string,
  { versions }: StudentSubmission,
  { draft, saveDraft }: SubmissionDraftControls
) => {
  const queryClient = useQueryClient();
  const path = { orgId: useMembership().orgId, assignmentId };
  const assignmentKey = getAssignmentQueryKey({ path });
  const isOnline = useIsOnline();
  const { text: lastText = '', files: lastFiles = [] } = versions[0] ?? {};
  const [id] = useState(() =>
    draft && !versions.some(version => version.id === draft.id) ? draft.id : randomUUID()
  );
  const [text, setText] = useState(draft?.text ?? lastText);
  const [errors, setErrors] = useState<{ text?: string; fileIds?: string }>({});
  const files = useAttachments(draft?.attachments ?? lastFiles.map(toAttachment));
  const contentKey = getContentKey(text, files.attachments);
  const hasChanges = contentKey !== getContentKey(lastText, lastFiles);

  // Upload progress is left out of the dependencies: it would write many times a second.
  const uploadStatuses = files.attachments.map(attachment => attachment.status).join();
  const storeDraft = useEffectEvent(() =>
    saveDraft(hasChanges ? { id, text, attachments: files.attachments } : null)
  );
  useEffect(() => void storeDraft(), [contentKey, uploadStatuses]);

  const retryUploads = useEffectEvent(() => files.fileIds.forEach(files.retryAttachment));
  useEffect(() => {
    if (isOnline) retryUploads();
  }, [isOnline]);

  const submission = useApiMutation({
    ...submitWorkMutation(),
    showRefusal: ({ code, field }, message) => {
      if (code === 'already_submitted' || code === 'class_archived')
        void queryClient.invalidateQueries({ queryKey: assignmentKey });
      if (field !== 'text' && field !== 'fileIds') return false;
      setErrors({ [field]: message });
      return true;
    },
    onSuccess: async ownSubmission => {
      playLightHaptic();
      const sent = ownSubmission.versions.find(version => version.id === id);
      if (sent && getContentKey(sent.text, sent.files) === contentKey) await saveDraft(null);
      // The confirmation must not wait for a second request on a poor connection.
      queryClient.setQueryData<AssignmentDetail>(
        assignmentKey,
        assignment => assignment && { ...assignment, ownSubmission, allowedActions: [] }
      );
    },
  });

  return {
    text,
    setText,
    files,
    hasChanges,
    textError: text.trim() || files.fileIds.length > 0 ? undefined : errors.text,
    filesError: errors.fileIds,
    submission,
    submitWork: () => {
      setErrors({});
      submission.mutate({ path, body: { id, text, fileIds: files.fileIds } });
    },
  };
};
