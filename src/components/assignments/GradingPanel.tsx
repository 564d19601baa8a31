import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Banner, Card, Column, Row, Text, TextField } from '@/components/ui';
import type { GradeEditor } from '@/hooks/assignments/useGradeEditor';
import type { AssignmentDetail, StudentSubmission } from '@/services/api/generated/types.gen';
import { sizes } from '@/theme';
import { joinDetails } from '@/utils/text';

import { PrivateCommentsRow } from './PrivateCommentsRow';
import { SavedComments } from './SavedComments';
import { ScoreInput } from './ScoreInput';
import { SubmissionPages } from './SubmissionPages';
import { EarlierVersions, getCurrentVersion } from './SubmissionVersions';
import { useSubmissionDescription } from './useSubmissionDescription';
import { WorkStatusBadge } from './WorkStatusBadge';

const MAX_COMMENT_LENGTH = 2000;

interface GradingPanelProps {
  assignment: AssignmentDetail;
  submission: StudentSubmission;
  editor: GradeEditor;
}

const ChangedBanner = ({ assignment: { maxScore }, submission, editor }: GradingPanelProps) => {
  const { t } = useTranslation('assignments');
  const { status, score, comment } = submission;
  const change = status === 'missing' || status === 'assigned' ? 'withdrawn' : status;

  return (
    <Banner
      tone="red"
      icon={TriangleAlert}
      title={t(`grading.changed.${change}`, { score, maxScore })}
      message={joinDetails(comment, t('grading.changedMessage'))}
      action={{ label: t('grading.continue'), onPress: editor.acceptChange }}
    />
  );
};

const GradeCard = ({ assignment, editor }: GradingPanelProps) => {
  const { t } = useTranslation('assignments');
  const { input, changeInput, getError } = editor;

  return (
    <Card style={styles.gradeCard}>
      <ScoreInput
        value={input.scoreText}
        maxScore={assignment.maxScore}
        error={getError('score')}
        onChange={scoreText => changeInput({ scoreText })}
      />
      <TextField
        label={t('grading.comment')}
        isLabelHidden
        placeholder={t('grading.commentPlaceholder')}
        multiline
        maxLength={MAX_COMMENT_LENGTH}
        value={input.comment}
        onChangeText={comment => changeInput({ comment })}
        error={getError('comment')}
        style={styles.comment}
      />
      <SavedComments comment={input.comment} onChange={comment => changeInput({ comment })} />
    </Card>
  );
};

/** One student's work, with the fields for its score and comment. */
export const GradingPanel = (props: GradingPanelProps) => {
  const { assignment, submission, editor } = props;
  const { t } = useTranslation('assignments');
  const describeSubmission = useSubmissionDescription();
  const { student, versions } = submission;
  const version = getCurrentVersion(submission);
  const canGrade = assignment.allowedActions.includes('grade');

  return (
    <>
      <Row>
        <Avatar person={student} />
        <Column fill gap="none">
          <Text variant="strong">{student.displayName}</Text>
          <Text variant="secondary">{describeSubmission(submission)}</Text>
        </Column>
        <WorkStatusBadge {...submission} maxScore={assignment.maxScore} />
      </Row>
      {editor.isOutdated && <ChangedBanner {...props} />}
      {version ? (
        <SubmissionPages key={version.id} text={version.text} files={version.files} />
      ) : (
        <Banner
          tone="gray"
          icon={NotebookPen}
          title={t('work.nothingSent')}
          message={canGrade ? t('grading.paperHint') : undefined}
        />
      )}
      {canGrade && <GradeCard {...props} />}
      {!canGrade && !!submission.comment && (
        <Card>
          <Text>{submission.comment}</Text>
        </Card>
      )}
      {submission.hasOpenQuestion && (
        <PrivateCommentsRow
          assignmentId={assignment.id}
          studentId={student.id}
          subtitle={t('questions.from', { name: student.displayName })}
        />
      )}
      <EarlierVersions versions={versions.filter(other => other !== version)} />
    </>
  );
};

const styles = StyleSheet.create({
  // The rows of chips scroll under the card's edges.
  gradeCard: { overflow: 'hidden' },
  comment: { minHeight: sizes.touchTarget, maxHeight: 140 },
});
