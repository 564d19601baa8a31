import { useTranslation } from 'react-i18next';

import { AssignLessonsForm } from '@/components/content/AssignLessonsForm';
import { QueryScreen } from '@/components/ui';
import { useClassQuery } from '@/hooks/classes/useClassQueries';
import { useLessonQuery } from '@/hooks/content/useLessonQuery';
import type { ScreenProps } from '@/routes';

const FormForClass = ({ classId, title }: { classId: string; title: string }) => (
  <QueryScreen variant="modal" title={title} query={useClassQuery(classId)}>
    {schoolClass => <AssignLessonsForm initialClass={schoolClass} />}
  </QueryScreen>
);

const FormForLesson = ({ itemId, title }: { itemId: string; title: string }) => (
  <QueryScreen variant="modal" title={title} query={useLessonQuery(itemId).query}>
    {lesson => <AssignLessonsForm initialLesson={lesson} />}
  </QueryScreen>
);

export const AssignLessonsScreen = ({ route: { params } }: ScreenProps<'AssignLessons'>) => {
  const { t } = useTranslation('content');

  return 'classId' in params ? (
    <FormForClass classId={params.classId} title={t('assign.title')} />
  ) : (
    <FormForLesson itemId={params.itemId} title={t('assign.title')} />
  );
};
