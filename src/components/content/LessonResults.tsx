import { useNavigation } from '@react-navigation/native';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Play from 'lucide-react-native/icons/play';
import SearchX from 'lucide-react-native/icons/search-x';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PaginatedList } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useLessonListQuery, type LessonFilters } from '@/hooks/content/useCatalogueQueries';
import type { LessonSummary } from '@/services/api/generated/types.gen';
import { joinDetails } from '@/utils/text';

import { describeLesson, LessonRow } from './LessonRow';

interface LessonResultsProps {
  filters: LessonFilters;
  header: ReactNode;
  onShowAllLevels: () => void;
  /** Also refreshes what the header shows. */
  onRefresh?: () => Promise<unknown>;
}

const NoLessons = ({ filters, onShowAllLevels }: Omit<LessonResultsProps, 'header'>) => {
  const { t } = useTranslation(['content', 'common']);
  const navigation = useNavigation();
  const canPublish = useMembership().hasPermission('publishContent');
  const { search, kind, subject, strandCode, level } = filters;
  const allLevelsAction = !!level && { label: t('showAllLevels'), onPress: onShowAllLevels };

  if (search || kind || subject || strandCode) {
    return (
      <EmptyState
        icon={SearchX}
        tone="gray"
        title={t('common:noResults')}
        message={t('empty.filteredMessage')}
        secondaryAction={allLevelsAction}
      />
    );
  }
  return (
    <EmptyState
      icon={BookOpenText}
      accentIcons={[Play, Sigma]}
      title={t('empty.title')}
      message={canPublish ? t('empty.editorMessage') : t('empty.message')}
      action={
        canPublish && {
          label: t('empty.openWorkspace'),
          onPress: () => navigation.navigate('ContentWorkspace'),
        }
      }
      secondaryAction={allLevelsAction}
    />
  );
};

/** The catalogue's lessons for `filters`, under the names of their units. */
export const LessonResults = (props: LessonResultsProps) => {
  const { filters, header, onRefresh } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLessonListQuery(filters);

  const areaName = filters.learningArea && t(`learningAreas.${filters.learningArea}`);

  const getUnitTitle = ({ level, subject, unit }: LessonSummary) =>
    joinDetails(!filters.level && t(`levels.${level}`), unit || subject);

  return (
    <PaginatedList
      query={{ ...query, refetch: () => Promise.all([query.refetch(), onRefresh?.()]) }}
      header={header}
      isGrouped
      getKey={lesson => lesson.id}
      getSectionTitle={getUnitTitle}
      emptyState={<NoLessons {...props} />}
      renderItem={lesson => (
        <LessonRow
          lesson={lesson}
          subtitle={joinDetails(
            lesson.subject !== areaName && lesson.subject,
            describeLesson(lesson)
          )}
          onPress={() => navigation.navigate('Lesson', { itemId: lesson.id })}
        />
      )}
    />
  );
};
