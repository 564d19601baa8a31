import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { confirmDiscard } from '@/hooks/forms/useDiscardGuard';
import { useDraft } from '@/hooks/forms/useDraft';
import type { ExamPaperDetail } from '@/services/api/generated/types.gen';
import { askConfirmation, showToast } from '@/store/feedback';
import {
  createDraft,
  setDraft,
  updateDraft,
  usePaperDraft,
  usePaperDraftStore,
  type PaperDraft,
} from '@/store/paperDrafts';

export interface PaperSource {
  /** Names the draft in the store and on the device. */
  draftId: string;
  /** Null for a new paper. */
  savedPaper: ExamPaperDetail | null;
  savePaper: (draft: PaperDraft) => Promise<{ data: ExamPaperDetail }>;
  fetchRevision: () => Promise<number>;
  onComplete: () => void;
}

/** A paper's draft, which stays on the device until it is saved or discarded. */
export const usePaperEditing = (source: PaperSource) => {
  const { draftId, savedPaper } = source;
  const { t } = useTranslation(['exams', 'common']);
  const { storedDraft, saveDraft } = useDraft<PaperDraft>(`exam-paper:${draftId}`);
  const draft = usePaperDraft(draftId);
  const buildInitialDraft = useEffectEvent((stored: PaperDraft | null) => {
    if (!stored) return createDraft(savedPaper);
    return savedPaper ? stored : { ...stored, revision: 0 };
  });

  useEffect(() => {
    if (storedDraft === undefined) return;
    setDraft(draftId, buildInitialDraft(storedDraft));
    // A subscription, because this screen does not render while the question form covers it.
    const unsubscribe = usePaperDraftStore.subscribe(({ [draftId]: current }, previous) => {
      if (current !== previous[draftId]) void saveDraft(current?.isDirty ? current : null);
    });
    return () => {
      unsubscribe();
      setDraft(draftId, undefined);
    };
  }, [draftId, saveDraft, storedDraft]);

  const confirmOverwrite = async () => {
    const isConfirmed = await askConfirmation({
      title: t('errors.exam_paper_changed'),
      message: t('editor.overwriteMessage'),
      confirmLabel: t('editor.overwrite'),
      isDestructive: true,
    });
    if (isConfirmed) save.mutate({ isOverwrite: true });
  };

  const save = useApiMutation({
    mutationFn: async ({ isOverwrite }: { isOverwrite: boolean }) => {
      const sent = usePaperDraftStore.getState()[draftId] ?? createDraft(savedPaper);
      const revision = isOverwrite ? await source.fetchRevision() : sent.revision;
      const { data: paper } = await source.savePaper({ ...sent, revision });
      const isDirty = usePaperDraftStore.getState()[draftId] !== sent;
      updateDraft(draftId, { revision: paper.revision, imageUrls: paper.imageUrls, isDirty });
      return paper.isComplete;
    },
    showRefusal: (refusal): boolean => {
      if (refusal.code === 'exam_paper_changed') void confirmOverwrite();
      return refusal.code === 'exam_paper_changed';
    },
    onSuccess: isComplete => {
      const message = isComplete ? t('common:saved') : t('editor.savedIncomplete');
      showToast({ kind: 'success', message });
      if (isComplete) source.onComplete();
    },
  });

  const discardChanges = async () => {
    if (await confirmDiscard()) setDraft(draftId, createDraft(savedPaper));
  };

  return {
    draft,
    discardChanges,
    savePaper: () => save.mutate({ isOverwrite: false }),
    isSaving: save.isPending,
  };
};
