import { useNavigation } from '@react-navigation/native';

import { Avatar, ListRow, QueryView, RowGroup, RowSkeleton } from '@/components/ui';
import { useSubmissionListQuery } from '@/hooks/assignments/useAssignmentQueries';
import type { AssignmentDetail } from '@/services/api/generated/types.gen';

import { SubmissionBadge } from './SubmissionBadge';

export const SubmissionTracker = ({ assignment }: { assignment: AssignmentDetail }) => {
  const navigation = useNavigation();
  const query = useSubmissionListQuery(assignment.id);

  const openGrading = (studentId: string) =>
    navigation.navigate('Grading', { assignmentId: assignment.id, studentId });

  return (
    <QueryView query={query} skeleton={<RowSkeleton />}>
      {rows => (
        <RowGroup>
          {rows.map(({ student, submission }) => (
            <ListRow
              key={student.id}
              title={student.displayName}
              leading={<Avatar person={student} />}
              trailing={<SubmissionBadge submission={submission} maxScore={assignment.maxScore} />}
              onPress={submission ? () => openGrading(student.id) : undefined}
            />
          ))}
        </RowGroup>
      )}
    </QueryView>
  );
};
