import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FilePen from 'lucide-react-native/icons/file-pen';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachedMaterials } from '@/components/classes/AttachedMaterials';
import { AttachmentField } from '@/components/files/AttachmentField';
import {
  Banner,
  Button,
  Card,
  RefreshFailedBanner,
  Row,
  Screen,
  ScrollContent,
  Text,
  TextField,
  type QueryState,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import {
  useSubmissionDraft,
  type SubmissionDraftControls,
} from '@/hooks/assignments/useSubmissionDraft';
import { useSubmissionEditor } from '@/hooks/assignments/useSubmissionEditor';
import { getRefusal } from '@/services/api/errors';
import { withdrawWorkMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { AssignmentDetail, StudentSubmission } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';
import { formatClassName } from '@/utils/classNames';

import { AssignmentBrief } from './AssignmentBrief';
import { PrivateCommentsRow } from './PrivateCommentsRow';
import { ScoreCard } from './ScoreCard';
import { EarlierVersions, getCurrentVersion } from './SubmissionVersions';
import { WorkStatusBadge } from './WorkStatusBadge';

const MAX_ANSWER_LENGTH = 20_000;

interface StudentAssignmentViewProps {
  assignment: AssignmentDetail;
  submission: StudentSubmission;
  query: QueryState;
}

interface WorkViewProps extends StudentAssignmentViewProps {
  draftControls: SubmissionDraftControls;
}

interface WorkLayoutProps extends StudentAssignmentViewProps {
  notice: ReactNode;
  footer: ReactNode;
  isEditing?: boolean;
  children: ReactNode;
}

const WorkLayout = ({
  assignment,
  submission,
  query,
  notice,
  footer,
  isEditing,
  children,
}: WorkLayoutProps) => {
  const { t } = useTranslation('assignments');
  const shownVersion = isEditing ? undefined : getCurrentVersion(submission);

  return (
    <Screen
      title={t('title')}
      subtitle={formatClassName(assignment)}
      offlineMessage={isEditing ? t('work.offline') : undefined}
      footer={footer}
    >
      <ScrollContent onRefresh={query.refetch}>
        {!!query.error && <RefreshFailedBanner query={query} />}
        {submission.status === 'graded' && (
          <ScoreCard submission={submission} maxScore={assignment.maxScore} />
        )}
        {submission.status === 'returned' && (
          <Banner
            tone="amber"
            icon={Undo2}
            title={t('work.returned')}
            message={submission.comment}
          />
        )}
        {submission.status === 'graded' && isEditing && (
          <Banner tone="blue" icon={Send} title={t('work.zeroForMissing')} />
        )}
        {submission.status === 'excused' && (
          <Banner tone="gray" icon={CircleSlash} title={t('work.excused')} />
        )}
        {notice}
        <AssignmentBrief assignment={assignment} />
        <Card>
          <Row justify="space-between">
            <Text role="heading" variant="header">
              {t('work.title')}
            </Text>
            {submission.status !== 'graded' && (
              <WorkStatusBadge {...submission} maxScore={assignment.maxScore} />
            )}
          </Row>
          {children}
        </Card>
        <PrivateCommentsRow
          assignmentId={assignment.id}
          studentId={submission.student.id}
          subtitle={submission.hasOpenQuestion ? t('questions.awaitingReply') : t('questions.ask')}
        />
        <EarlierVersions
          versions={submission.versions.filter(version => version !== shownVersion)}
        />
      </ScrollContent>
    </Screen>
  );
};

const WorkEditor = ({ draftControls, ...props }: WorkViewProps) => {
  const { t } = useTranslation('assignments');
  const editor = useSubmissionEditor(props.assignment.id, props.submission, draftControls);
  const { files, submission: sending } = editor;
  const hasFailedFile = files.attachments.some(attachment => attachment.status === 'failed');
  const submitLabel =
    props.submission.status === 'returned' ? t('work.resubmit') : t('work.submit');

  return (
    <WorkLayout
      {...props}
      isEditing
      notice={
        sending.isError &&
        !getRefusal(sending.error) && (
          <Banner
            tone="red"
            icon={CloudAlert}
            title={t('work.notSent')}
            message={t('work.notSentMessage')}
          />
        )
      }
      footer={
        <Button
          fill
          icon={Send}
          label={files.areAllUploaded || hasFailedFile ? submitLabel : t('work.uploading')}
          isDisabled={!files.areAllUploaded}
          isBusy={sending.isPending}
          onPress={editor.submitWork}
        />
      }
    >
      <TextField
        label={t('work.answer')}
        multiline
        maxLength={MAX_ANSWER_LENGTH}
        value={editor.text}
        onChangeText={editor.setText}
        error={editor.textError}
      />
      <AttachmentField
        label={t('work.files')}
        controls={files}
        error={hasFailedFile ? t('work.fileFailed') : editor.filesError}
      />
      {editor.hasChanges && <Text variant="secondary">{t('work.draftKept')}</Text>}
    </WorkLayout>
  );
};

const SentWork = ({ draftControls, ...props }: WorkViewProps) => {
  const { assignment, submission } = props;
  const { t } = useTranslation(['assignments', 'classes', 'common']);
  const { orgId } = useMembership();
  const { formatDayAndTime } = useDateFormatter();
  const withdrawal = useApiMutation(withdrawWorkMutation());
  const version = getCurrentVersion(submission);
  const sentText = version && t('sentAt', { time: formatDayAndTime(version.submittedAt) });

  const confirmWithdrawal = async (versionId: string) => {
    const isConfirmed = await askConfirmation({
      title: t('work.withdrawQuestion'),
      message: t('work.withdrawEffect'),
      confirmLabel: t('work.withdraw'),
    });
    if (isConfirmed) withdrawal.mutate({ path: { orgId, assignmentId: assignment.id, versionId } });
  };

  const confirmDiscard = async () => {
    const isConfirmed = await askConfirmation({
      title: t('common:discard.title'),
      confirmLabel: t('common:discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) draftControls.discardDraft();
  };

  return (
    <WorkLayout
      {...props}
      notice={
        <>
          {assignment.isClassArchived && (
            <Banner
              tone="gray"
              icon={Archive}
              title={t('classes:archive.banner')}
              message={draftControls.draft ? t('work.draftKeptUntilRestore') : undefined}
            />
          )}
          {submission.status === 'submitted' && (
            <Banner tone="green" icon={CircleCheck} title={t('work.received')} message={sentText} />
          )}
          {draftControls.draft && (
            <Banner
              tone="amber"
              icon={FilePen}
              title={t('work.unsentChanges')}
              message={draftControls.draft.text}
              action={{ label: t('common:discard.confirm'), onPress: confirmDiscard }}
            />
          )}
        </>
      }
      footer={
        version &&
        assignment.allowedActions.includes('withdraw') && (
          <Button
            fill
            variant="secondary"
            icon={Undo2}
            label={t('work.withdraw')}
            isBusy={withdrawal.isPending}
            onPress={() => confirmWithdrawal(version.id)}
          />
        )
      }
    >
      {!version && <Text color="mutedText">{t('work.nothingSent')}</Text>}
      {!!version?.text && <Text selectable>{version.text}</Text>}
      {version && <AttachedMaterials files={version.files} links={[]} />}
      {version && submission.status === 'graded' && <Text variant="secondary">{sentText}</Text>}
    </WorkLayout>
  );
};

/** Key it by `revision` and `isClassArchived`, so that each change reads the stored draft again. */
export const StudentAssignmentView = (props: StudentAssignmentViewProps) => {
  const { t } = useTranslation('assignments');
  const { assignment, submission } = props;
  const draftControls = useSubmissionDraft(assignment.id, submission);

  if (draftControls.isLoading)
    return <Screen title={t('title')} subtitle={formatClassName(assignment)} />;
  const WorkView = assignment.allowedActions.includes('submit') ? WorkEditor : SentWork;
  return <WorkView {...props} draftControls={draftControls} />;
};
