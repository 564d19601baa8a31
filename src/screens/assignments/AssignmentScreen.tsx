import { useTranslation } from 'react-i18next';

import { StudentAssignmentView } from '@/components/assignments/StudentAssignmentView';
import { TeacherAssignmentView } from '@/components/assignments/TeacherAssignmentView';
import { QueryScreen } from '@/components/ui';
import { useAssignmentQuery, useTrackingQuery } from '@/hooks/assignments/useAssignmentQueries';
import type { ScreenProps } from '@/routes';

export const AssignmentScreen = ({ route }: ScreenProps<'Assignment'>) => {
  const { t } = useTranslation('assignments');
  const query = useAssignmentQuery(route.params.assignmentId);
  // Starts a teacher's list of students together with the assignment.
  useTrackingQuery(route.params.assignmentId, 'all');

  return (
    <QueryScreen query={query} title={t('title')}>
      {assignment =>
        assignment.ownSubmission ? (
          <StudentAssignmentView
            key={`${assignment.ownSubmission.revision}:${assignment.isClassArchived}`}
            assignment={assignment}
            submission={assignment.ownSubmission}
            query={query}
          />
        ) : (
          <TeacherAssignmentView assignment={assignment} query={query} />
        )
      }
    </QueryScreen>
  );
};
