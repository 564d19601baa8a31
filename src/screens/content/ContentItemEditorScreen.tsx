import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ContentItemForm } from '@/components/content/ContentItemForm';
import { QueryFallback, Screen, ScrollContent } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { buildDraft, getDraftName, type ContentItemDraft } from '@/hooks/content/contentItemForm';
import type { SaveIntent } from '@/hooks/content/useContentItemForm';
import { useCurriculumStandards } from '@/hooks/content/useCurriculumStandards';
import { useContentItemQuery } from '@/hooks/content/useWorkspaceQueries';
import { useDraft } from '@/hooks/forms/useDraft';
import type { ScreenProps } from '@/routes';
import { getContentItemQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ContentItemDetail } from '@/services/api/generated/types.gen';
import { showToast } from '@/store/feedback';
import { openPath } from '@/store/pendingLink';

export const ContentItemEditorScreen = ({
  navigation,
  route,
}: ScreenProps<'ContentItemEditor'>) => {
  const { t } = useTranslation(['content', 'common']);
  const { itemId, newKind } = route.params;
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  const query = useContentItemQuery(itemId, !newKind);
  // Starts the form's request together with the item's.
  useCurriculumStandards();
  const { storedDraft, saveDraft } = useDraft<ContentItemDraft>(getDraftName(itemId));
  const item = query.data;
  // Without the server's item, offline or after its deletion, the device's draft still opens.
  const fallbackKind = query.isPaused || query.isError ? storedDraft?.kind : undefined;
  const kind = item?.kind ?? newKind ?? fallbackKind;

  if (!kind || storedDraft === undefined) {
    return (
      <Screen variant="modal" title={t('common:edit')}>
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      </Screen>
    );
  }

  const handleSaved = (savedItem: ContentItemDetail) => {
    queryClient.setQueryData(getContentItemQueryKey({ path: { orgId, itemId } }), savedItem);
    navigation.setParams({ newKind: undefined });
    void queryClient.invalidateQueries({ refetchType: 'none' });
  };
  const closeEditor = async () => {
    await saveDraft(null);
    navigation.goBack();
  };
  const handleComplete = (intent: SaveIntent) => {
    if (intent === 'editQuestions') return openPath(`past-exams/${itemId}/questions`);
    const message = intent === 'publish' ? t('itemActions.publish.done') : t('common:saved');
    showToast({ kind: 'success', message });
    void closeEditor();
  };

  return (
    <ContentItemForm
      item={item}
      savedDraft={buildDraft(itemId, kind, item)}
      storedDraft={storedDraft}
      saveDraft={saveDraft}
      onSaved={handleSaved}
      onComplete={handleComplete}
      onDiscard={closeEditor}
    />
  );
};
