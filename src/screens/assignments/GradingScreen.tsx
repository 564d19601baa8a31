import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';

import { GradingPanel } from '@/components/assignments/GradingPanel';
import { QuickScores } from '@/components/assignments/ScoreInput';
import { StudentWorkMenu } from '@/components/assignments/StudentWorkMenu';
import { PagePrefetch } from '@/components/assignments/SubmissionPages';
import { getCurrentVersion } from '@/components/assignments/SubmissionVersions';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  QueryScreen,
  QueryView,
  Row,
  Screen,
  ScrollContent,
} from '@/components/ui';
import {
  useAssignmentQuery,
  useGradingQueueQuery,
  useSavedCommentsQuery,
  useStudentSubmissionQuery,
} from '@/hooks/assignments/useAssignmentQueries';
import { useGradeEditor } from '@/hooks/assignments/useGradeEditor';
import { useGradingQueue } from '@/hooks/assignments/useGradingQueue';
import type { ScreenProps } from '@/routes';
import type {
  AssignmentDetail,
  StudentSubmission,
  TrackingFilter,
  WorkStatus,
} from '@/services/api/generated/types.gen';

interface GradingSessionProps {
  assignment: AssignmentDetail;
  filter: TrackingFilter;
  queuedIds: string[];
  firstStudentId: string;
}

const RETURNABLE_STATUSES: WorkStatus[] = ['submitted', 'graded', 'returned'];

const listFiles = (submission: StudentSubmission | undefined) =>
  (submission && getCurrentVersion(submission)?.files) ?? [];

const GradingSession = ({ assignment, filter, queuedIds, firstStudentId }: GradingSessionProps) => {
  const { t } = useTranslation(['assignments', 'common']);
  const queue = useGradingQueue(queuedIds, firstStudentId, filter === 'waiting');
  const { studentIds, studentId, index, nextStudentId } = queue;
  const query = useStudentSubmissionQuery(assignment.id, studentId);
  const nextQuery = useStudentSubmissionQuery(assignment.id, nextStudentId ?? studentId);
  const submission = query.data;
  const editor = useGradeEditor(assignment, queue, submission);
  const canGrade = assignment.allowedActions.includes('grade');

  const getStepProps = (targetId: string | undefined) => ({
    isDisabled: !targetId,
    onPress: () => targetId && queue.showStudent(targetId),
  });

  return (
    <Screen
      variant="modal"
      title={assignment.title}
      subtitle={t('grading.position', {
        filter: t(`filters.${filter}`),
        position: index + 1,
        total: studentIds.length,
      })}
      actions={
        <Row gap="none">
          <IconButton
            icon={ChevronLeft}
            label={t('grading.previousStudent')}
            {...getStepProps(studentIds[index - 1])}
          />
          <IconButton
            icon={ChevronRight}
            label={t('grading.nextStudent')}
            {...getStepProps(studentIds[index + 1])}
          />
          {canGrade && submission && (
            <StudentWorkMenu
              key={studentId}
              classId={assignment.classId}
              assignmentId={assignment.id}
              submission={submission}
            />
          )}
        </Row>
      }
      footer={
        canGrade && (
          <Column fill gap="sm">
            <QuickScores
              value={editor.input.scoreText}
              maxScore={assignment.maxScore}
              error={editor.getError('score')}
              onChange={scoreText => editor.changeInput({ scoreText })}
            />
            <Row>
              <Button
                variant="secondary"
                label={t('grading.return')}
                isDisabled={!submission || !RETURNABLE_STATUSES.includes(submission.status)}
                isBusy={editor.isReturning}
                onPress={editor.returnWork}
              />
              <Button
                fill
                label={nextStudentId ? t('grading.saveAndNext') : t('common:save')}
                isDisabled={!submission}
                isBusy={editor.isGrading}
                onPress={editor.saveGrade}
              />
            </Row>
          </Column>
        )
      }
    >
      <ScrollContent key={studentId}>
        <QueryView query={query}>
          {loaded => <GradingPanel assignment={assignment} submission={loaded} editor={editor} />}
        </QueryView>
      </ScrollContent>
      <PagePrefetch
        files={[...listFiles(submission), ...(nextStudentId ? listFiles(nextQuery.data) : [])]}
      />
    </Screen>
  );
};

export const GradingScreen = ({ route }: ScreenProps<'Grading'>) => {
  const { t } = useTranslation('assignments');
  const { assignmentId, studentId, filter = 'all' } = route.params;
  const assignmentQuery = useAssignmentQuery(assignmentId);
  const queueQuery = useGradingQueueQuery(assignmentId, { filter, studentId });
  // Starts the grading panel's request together with the queue's.
  useSavedCommentsQuery();

  return (
    <QueryScreen variant="modal" query={assignmentQuery}>
      {assignment => (
        <QueryScreen variant="modal" title={assignment.title} query={queueQuery}>
          {({ studentIds, firstSubmission }) =>
            firstSubmission ? (
              <GradingSession
                assignment={assignment}
                filter={filter}
                queuedIds={studentIds}
                firstStudentId={firstSubmission.student.id}
              />
            ) : (
              <Screen variant="modal" title={assignment.title}>
                <EmptyState icon={ClipboardCheck} tone="green" title={t('grading.empty')} />
              </Screen>
            )
          }
        </QueryScreen>
      )}
    </QueryScreen>
  );
};
