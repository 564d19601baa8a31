import { useTranslation } from 'react-i18next';

import { PaperEditor } from '@/components/exams/authoring/PaperEditor';
import { QueryScreen } from '@/components/ui';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import type { ScreenProps } from '@/routes';
import { getPastExamQuestionsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { getPastExamQuestions, savePastExamQuestions } from '@/services/api/generated/sdk.gen';

export const PastExamQuestionsScreen = ({
  navigation,
  route,
}: ScreenProps<'PastExamQuestions'>) => {
  const { itemId } = route.params;
  const { t } = useTranslation('exams');
  const path = { orgId: useMembership().orgId, itemId };
  // Not cached: a draft must start from the current revision.
  const query = useApiQuery({ ...getPastExamQuestionsOptions({ path }), gcTime: 0 });

  return (
    <QueryScreen query={query} title={t('editor.heading')}>
      {savedPaper => (
        <PaperEditor
          heading={t('editor.heading')}
          hasTitleField={false}
          draftId={itemId}
          savedPaper={savedPaper}
          savePaper={body => savePastExamQuestions({ path, body })}
          fetchRevision={async () => (await getPastExamQuestions({ path })).data.revision}
          onComplete={navigation.goBack}
        />
      )}
    </QueryScreen>
  );
};
