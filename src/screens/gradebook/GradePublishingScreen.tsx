import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GradebookQueryScreen } from '@/components/gradebook/GradebookQueryScreen';
import { GradeDistributionCard } from '@/components/gradebook/GradeDistributionCard';
import { PublishingChecks } from '@/components/gradebook/PublishingChecks';
import { ValueChange } from '@/components/gradebook/ValueChange';
import { WithdrawalSection } from '@/components/gradebook/WithdrawalSection';
import {
  Avatar,
  Banner,
  Button,
  Card,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
  TextField,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useRefreshGradebook } from '@/hooks/gradebook/useRefreshGradebook';
import type { ScreenProps } from '@/routes';
import { publishGradebookMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { Gradebook, GradebookRow } from '@/services/api/generated/types.gen';
import { zGradebookPublication } from '@/services/api/generated/zod.gen';
import { askConfirmation, showToast } from '@/store/feedback';
import { formatClassName } from '@/utils/classNames';
import { formatMark } from '@/utils/grades';

const MAX_REASON_LENGTH =
  zGradebookPublication.shape.reason.unwrap().unwrap().maxLength ?? undefined;

const ChangedRow = ({ row }: { row: GradebookRow }) => {
  const { t } = useTranslation('gradebook');
  const oldText = row.publishedMark ? formatMark(row.publishedMark) : t('publishing.newEntry');
  const newText = formatMark(row.mark);
  const isSameMark = oldText === newText;

  return (
    <ListRow
      title={row.student.displayName}
      subtitle={isSameMark ? t('publishing.detailsChanged') : undefined}
      leading={<Avatar person={row.student} size={40} />}
      trailing={!isSameMark && <ValueChange oldText={oldText} newText={newText} />}
    />
  );
};

type GradePublishingFormProps = ScreenProps<'GradePublishing'> & { gradebook: Gradebook };

const GradePublishingForm = ({ navigation, route, gradebook }: GradePublishingFormProps) => {
  const { t } = useTranslation('gradebook');
  const { orgId } = useMembership();
  const { formatDayAndTime } = useDateFormatter();
  const { classId } = route.params;
  const { rows, publishedAt } = gradebook;
  const [reason, setReason] = useState('');
  const changedRows = rows.filter(row => row.hasUnpublishedChanges);
  const hasChanges = changedRows.length > 0;
  const isReady = hasChanges && !gradebook.blockingExam && rows.every(row => row.isSettled);
  const allowLeave = useDiscardGuard(!!reason.trim());
  const refreshGradebook = useRefreshGradebook(classId);
  const publication = useApiMutation({
    ...publishGradebookMutation(),
    // The gradebook has changed since this screen found it ready.
    showRefusal: () => {
      void refreshGradebook();
      return false;
    },
    onSuccess: () => {
      showToast({ kind: 'success', message: t('publishing.done') });
      allowLeave();
      navigation.goBack();
    },
  });

  const confirmPublication = async () => {
    const isConfirmed = await askConfirmation({
      title: t('publishing.confirmTitle'),
      message: t('publishing.confirmMessage'),
      confirmLabel: t('publishing.action'),
    });
    if (isConfirmed) publication.mutate({ path: { orgId, classId }, body: { reason } });
  };

  return (
    <Screen
      title={t('publishing.title')}
      subtitle={formatClassName(gradebook)}
      footer={
        hasChanges && (
          <Button
            fill
            icon={Send}
            label={publishedAt ? t('publishing.correctionsAction') : t('publishing.title')}
            isDisabled={!isReady}
            isBusy={publication.isPending}
            onPress={confirmPublication}
          />
        )
      }
    >
      <ScrollContent>
        {isReady && (
          <Banner
            tone="green"
            icon={CircleCheck}
            title={t('publishing.ready')}
            message={t('publishing.readyMessage', { count: changedRows.length })}
          />
        )}
        {!hasChanges && !!publishedAt && (
          <Banner
            tone="green"
            icon={CircleCheck}
            title={t('publishing.upToDate')}
            message={t('publishing.publishedAt', { time: formatDayAndTime(publishedAt) })}
          />
        )}
        {hasChanges && <PublishingChecks classId={classId} gradebook={gradebook} />}
        {hasChanges && !!publishedAt && (
          <>
            <SectionHeader title={t('publishing.changes')} />
            <RowGroup>
              {changedRows.map(row => (
                <ChangedRow key={row.student.id} row={row} />
              ))}
            </RowGroup>
            <Card>
              <TextField
                label={t('publishing.reason')}
                hint={t('publishing.reasonHint')}
                value={reason}
                onChangeText={setReason}
                maxLength={MAX_REASON_LENGTH}
              />
            </Card>
          </>
        )}
        {gradebook.isGraded && <GradeDistributionCard gradeCounts={gradebook.gradeCounts} />}
        <WithdrawalSection classId={classId} gradebook={gradebook} />
      </ScrollContent>
    </Screen>
  );
};

export const GradePublishingScreen = (props: ScreenProps<'GradePublishing'>) => (
  <GradebookQueryScreen classId={props.route.params.classId}>
    {gradebook => <GradePublishingForm {...props} gradebook={gradebook} />}
  </GradebookQueryScreen>
);
