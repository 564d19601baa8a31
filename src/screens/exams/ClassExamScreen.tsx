import { useTranslation } from 'react-i18next';

import { StudentExamIntro } from '@/components/exams/sitting/StudentExamIntro';
import { TeacherExamView } from '@/components/exams/teaching/TeacherExamView';
import { QueryScreen } from '@/components/ui';
import { useClassExamQuery } from '@/hooks/exams/useExamQueries';
import type { ScreenProps } from '@/routes';

export const ClassExamScreen = ({ route }: ScreenProps<'ClassExam'>) => {
  const { t } = useTranslation('exams');
  const query = useClassExamQuery(route.params.classExamId);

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
