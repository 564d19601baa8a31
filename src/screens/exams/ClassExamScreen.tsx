import { useTranslation } from 'react-i18next';

import { StudentExamIntro } from '@/components/exams/sitting/StudentExamIntro';
import { TeacherExamView } from '@/components/exams/teaching/TeacherExamView';
import { QueryScreen } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useClassExamQuery, useExamProgressQuery } from '@/hooks/exams/useExamQueries';
import type { ScreenProps } from '@/routes';

export const ClassExamScreen = ({ route }: ScreenProps<'ClassExam'>) => {
  const { t } = useTranslation('exams');
  const { classExamId } = route.params;
  const query = useClassExamQuery(classExamId);
  // Starts the request of a teacher's first tab without waiting for the exam.
  useExamProgressQuery(classExamId, useMembership().hasPermission('teach') && query.isLoading);

  return (
    <QueryScreen query={query} title={t('exam')}>
      {exam =>
        exam.allowedActions.includes('viewResults') ? (
          <TeacherExamView exam={exam} />
        ) : (
          <StudentExamIntro exam={exam} onRefresh={query.refetch} />
        )
      }
    </QueryScreen>
  );
};
