import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAttachments } from '@/hooks/files/useAttachments';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { Refusal } from '@/services/api/errors';
import { publishContentItem, saveContentItem } from '@/services/api/generated/sdk.gen';
import type { ContentItemDetail, ContentItemSave } from '@/services/api/generated/types.gen';
import { askConfirmation, showToast } from '@/store/feedback';

import { contentItemFormSchema, hasSameContent, type ContentItemDraft } from './contentItemForm';

/** What follows a save. */
export type SaveIntent = 'close' | 'publish' | 'editQuestions';

export interface ContentItemFormOptions {
  /** The server's item, or an empty one. */
  savedDraft: ContentItemDraft;
  /** The device's unsaved changes, read at mount. */
  storedDraft: ContentItemDraft | null;
  saveDraft: (draft: ContentItemDraft | null) => Promise<void>;
  onSaved: (item: ContentItemDetail) => void;
  onComplete: (intent: SaveIntent) => void;
}

export const useContentItemForm = (options: ContentItemFormOptions) => {
  const { savedDraft, storedDraft, saveDraft, onSaved, onComplete } = options;
  const { itemId, kind } = savedDraft;
  const { t } = useTranslation('content');
  const path = { orgId: useMembership().orgId, itemId };
  const initialDraft = storedDraft ?? savedDraft;
  const { form, showRefusal } = useValidatedForm(contentItemFormSchema, initialDraft.values);
  const video = useAttachments(initialDraft.video);
  const cover = useAttachments(initialDraft.cover);
  const [baseline, setBaseline] = useState({
    ...savedDraft,
    baseRevision: initialDraft.baseRevision,
  });
  const [fieldErrors, setFieldErrors] = useState<Record<string, string>>({});

  const values = useWatch({ control: form.control });
  const draft = { ...baseline, values, video: video.attachments, cover: cover.attachments };
  const hasChanges = !hasSameContent(draft, baseline);
  // Without upload progress, which changes many times a second.
  const draftJson = JSON.stringify(hasChanges ? draft : null, (key, value) =>
    key === 'progress' ? 0 : value
  );
  useEffect(() => void saveDraft(JSON.parse(draftJson)), [draftJson, saveDraft]);

  const save = useApiMutation({
    mutationFn: async ({ body, intent }: { body: ContentItemSave; intent: SaveIntent }) => {
      const { data: item } = await saveContentItem({ path, body, throwOnError: true });
      setBaseline({ ...draft, baseRevision: item.revision });
      onSaved(item);
      if (intent === 'publish') await publishContentItem({ path });
    },
    showRefusal: (refusal: Refusal, message: string): boolean => {
      if (refusal.code === 'lesson_edited_elsewhere') {
        void offerOverwrite(message);
        return true;
      }
      if (!showRefusal(refusal, message) && refusal.field) {
        setFieldErrors({ [refusal.field]: message });
      }
      // The field may be out of view, so the toast shows too.
      return false;
    },
    onSuccess: (_result, { intent }) => onComplete(intent),
  });

  const submitForm = (intent: SaveIntent, baseRevision = baseline.baseRevision) =>
    form.handleSubmit(
      fields => {
        setFieldErrors({});
        if (!video.areAllUploaded || !cover.areAllUploaded) {
          return showToast({ kind: 'error', message: t('editor.uploadPending') });
        }
        const media = { videoFileId: video.fileIds[0], coverFileId: cover.fileIds[0] };
        save.mutate({ body: { ...fields, ...media, kind, baseRevision }, intent });
      },
      () => showToast({ kind: 'error', message: t('editor.checkFields') })
    )();

  const offerOverwrite = async (title: string) => {
    const shouldOverwrite = await askConfirmation({
      title,
      message: t('editor.overwriteMessage'),
      confirmLabel: t('editor.overwrite'),
      isDestructive: true,
    });
    if (shouldOverwrite) await submitForm(save.variables?.intent ?? 'close', null);
  };

  return {
    form,
    video,
    cover,
    fieldErrors,
    hasChanges,
    pendingIntent: save.isPending ? save.variables.intent : null,
    submitForm: (intent: SaveIntent) => submitForm(intent),
  };
};

export type ContentItemFormControls = ReturnType<typeof useContentItemForm>;
