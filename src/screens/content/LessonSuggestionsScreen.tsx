import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { SuggestionRow } from '@/components/content/SuggestionRow';
import { EmptyState, PaginatedList, Screen, Text } from '@/components/ui';
import { useLessonSuggestionsQuery } from '@/hooks/content/useCatalogueQueries';
import { useCurriculumStandards } from '@/hooks/content/useCurriculumStandards';

export const LessonSuggestionsScreen = () => {
  const { t } = useTranslation('content');
  const query = useLessonSuggestionsQuery();
  const { describeStandard } = useCurriculumStandards();
  const items = query.data ?? [];

  return (
    <Screen title={t('suggestions.title')}>
      <PaginatedList
        query={{ ...query, items }}
        isGrouped
        header={items.length > 0 && <Text color="mutedText">{t('suggestions.message')}</Text>}
        getKey={suggestion => suggestion.lesson.id}
        getSectionTitle={({ standardCode, correctCount, questionCount }) =>
          t('suggestions.result', {
            standard: describeStandard(standardCode),
            correctCount,
            questionCount,
          })
        }
        emptyState={
          <EmptyState
            icon={Target}
            tone="green"
            title={t('suggestions.emptyTitle')}
            message={t('suggestions.emptyMessage')}
          />
        }
        renderItem={suggestion => <SuggestionRow suggestion={suggestion} />}
      />
    </Screen>
  );
};
