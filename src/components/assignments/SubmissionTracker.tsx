import { useNavigation } from '@react-navigation/native';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, EmptyState, IconButton, ListRow, PaginatedList } from '@/components/ui';
import { useTrackingQuery } from '@/hooks/assignments/useAssignmentQueries';
import type {
  AssignmentDetail,
  AssignmentProgress,
  TrackedSubmission,
  TrackingFilter,
} from '@/services/api/generated/types.gen';

import { TrackingSummary } from './TrackingSummary';
import { useSubmissionDescription } from './useSubmissionDescription';
import { WorkStatusBadge } from './WorkStatusBadge';

interface SubmissionTrackerProps {
  assignment: AssignmentDetail;
  progress: AssignmentProgress;
  refetchAssignment: () => Promise<unknown>;
}

export const SubmissionTracker = ({
  assignment,
  progress,
  refetchAssignment,
}: SubmissionTrackerProps) => {
  const { t } = useTranslation(['assignments', 'classes']);
  const navigation = useNavigation();
  const describeSubmission = useSubmissionDescription();
  const assignmentId = assignment.id;
  const [filter, setFilter] = useState<TrackingFilter>('all');
  const query = useTrackingQuery(assignmentId, filter);

  const openGrading = ({ student, status }: TrackedSubmission) =>
    navigation.navigate('Grading', {
      assignmentId,
      studentId: student.id,
      filter: filter === 'all' && status === 'submitted' ? 'waiting' : filter,
    });

  return (
    <PaginatedList
      query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchAssignment()]) }}
      isGrouped
      getKey={submission => submission.student.id}
      header={
        <TrackingSummary
          assignment={assignment}
          progress={progress}
          filter={filter}
          onFilterChange={setFilter}
        />
      }
      emptyState={
        <EmptyState
          icon={Users}
          tone="gray"
          title={filter === 'all' ? t('classes:people.noStudents') : t('filters.empty')}
        />
      }
      renderItem={submission => (
        <ListRow
          title={submission.student.displayName}
          subtitle={describeSubmission(submission)}
          leading={<Avatar person={submission.student} />}
          trailing={<WorkStatusBadge {...submission} maxScore={assignment.maxScore} />}
          actions={
            submission.hasOpenQuestion && (
              <IconButton
                icon={MessageCircleQuestionMark}
                label={t('questions.from', { name: submission.student.displayName })}
                variant="tinted"
                color="purple"
                onPress={() =>
                  navigation.navigate('PrivateComments', {
                    assignmentId,
                    studentId: submission.student.id,
                  })
                }
              />
            )
          }
          onPress={() => openGrading(submission)}
        />
      )}
    />
  );
};
