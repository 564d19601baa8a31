import { useTranslation } from 'react-i18next';

import { PaperEditor } from '@/components/exams/authoring/PaperEditor';
import { QueryScreen } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import type { ScreenProps } from '@/routes';
import {
  deleteExamPaperMutation,
  getExamPaperOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { getExamPaper, saveExamPaper } from '@/services/api/generated/sdk.gen';
import type { ExamPaperDetail } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';
import { setDraft } from '@/store/paperDrafts';

// Every new paper has this draft, so that an unsaved one is found again.
const NEW_PAPER_DRAFT_ID = 'new';

export const ExamPaperEditorScreen = ({ navigation, route }: ScreenProps<'ExamPaperEditor'>) => {
  const { paperId, isNew } = route.params;
  const { t } = useTranslation(['exams', 'common']);
  const path = { orgId: useMembership().orgId, paperId };
  const draftId = isNew ? NEW_PAPER_DRAFT_ID : paperId;
  // Not cached: a draft must start from the current revision.
  const query = useApiQuery({ ...getExamPaperOptions({ path }), gcTime: 0, enabled: !isNew });
  const remove = useApiMutation({
    ...deleteExamPaperMutation(),
    onSuccess: () => {
      setDraft(draftId, undefined);
      navigation.goBack();
    },
  });

  const confirmDelete = async () => {
    const isConfirmed = await askConfirmation({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate({ path });
  };

  const renderEditor = (savedPaper: ExamPaperDetail | null) => (
    <PaperEditor
      heading={isNew ? t('source.newPaper') : t('editor.heading')}
      hasTitleField
      draftId={draftId}
      savedPaper={savedPaper}
      savePaper={body => saveExamPaper({ path, body })}
      fetchRevision={async () => (await getExamPaper({ path })).data.revision}
      onComplete={navigation.goBack}
      onDelete={isNew ? undefined : confirmDelete}
    />
  );

  if (isNew) return renderEditor(null);
  return (
    <QueryScreen query={query} title={t('editor.heading')}>
      {renderEditor}
    </QueryScreen>
  );
};
