import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { LessonAssignmentActions } from '@/components/content/LessonAssignmentActions';
import { LessonRow } from '@/components/content/LessonRow';
import { LessonTracker } from '@/components/content/LessonTracker';
import { Banner, QueryView, RowGroup, Screen, ScrollContent } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useLessonAssignmentQuery } from '@/hooks/content/useCatalogueQueries';
import type { ScreenProps } from '@/routes';
import { formatClassName } from '@/utils/classNames';

export const LessonAssignmentScreen = ({ navigation, route }: ScreenProps<'LessonAssignment'>) => {
  const { t } = useTranslation('content');
  const { formatDayAndTime } = useDateFormatter();
  const query = useLessonAssignmentQuery(route.params.lessonAssignmentId);

  return (
    <Screen
      title={t('tracker.title')}
      subtitle={query.data && formatClassName(query.data)}
      actions={query.data?.canManage && <LessonAssignmentActions assignment={query.data} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {({ lesson, dueAt, students }) => (
            <>
              {!lesson.isAvailable && (
                <Banner
                  tone="amber"
                  icon={EyeOff}
                  title={t('unavailable.title')}
                  message={t('tracker.withdrawn')}
                />
              )}
              <RowGroup>
                <LessonRow
                  lesson={lesson}
                  subtitle={
                    dueAt ? t('tracker.due', { time: formatDayAndTime(dueAt) }) : t('tracker.noDue')
                  }
                  trailing={students ? null : undefined}
                  onPress={() => navigation.navigate('Lesson', { itemId: lesson.id })}
                />
              </RowGroup>
              {students && <LessonTracker students={students} />}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};
