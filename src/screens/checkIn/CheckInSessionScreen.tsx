import { differenceInSeconds } from 'date-fns';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';

import { DecisionButtons } from '@/components/approvals/DecisionButtons';
import { CorrectionForm } from '@/components/checkIn/CorrectionForm';
import { SessionRow } from '@/components/checkIn/SessionRow';
import {
  Avatar,
  Banner,
  Button,
  Card,
  Column,
  ListRow,
  QueryScreen,
  QueryView,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useCheckInSessionQuery } from '@/hooks/checkIn/useCheckInQueries';
import { useCorrectionForm } from '@/hooks/checkIn/useCorrectionForm';
import type { ScreenProps } from '@/routes';
import {
  decideCheckInCorrectionMutation,
  withdrawCheckInCorrectionMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { CheckInSessionDetail, CorrectionDetail } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';
import { formatHours } from '@/utils/workHours';

interface CorrectionCardProps {
  correction: CorrectionDetail;
  startAt: string;
}

const CorrectionCard = ({ correction, startAt }: CorrectionCardProps) => {
  const { t } = useTranslation('checkIn');
  const { formatDayAndTime } = useDateFormatter();
  const formatHoursUntil = (endAt: string) => formatHours(differenceInSeconds(endAt, startAt));

  return (
    <Card>
      <Column gap="none">
        <Text variant="secondary">{t('correction.requestedEnd')}</Text>
        <Text variant="title">{formatDayAndTime(correction.endAt)}</Text>
        <Text variant="label" color="cyan">
          {t('correction.change', {
            before: formatHoursUntil(correction.originalEndAt),
            after: formatHoursUntil(correction.endAt),
          })}
        </Text>
      </Column>
      <Text>{correction.reason}</Text>
      <Text variant="secondary">
        {t(`correction.${correction.status}`, { name: correction.decidedBy?.displayName })}
      </Text>
    </Card>
  );
};

interface LoadedSessionProps {
  session: CheckInSessionDetail;
  query: ReturnType<typeof useCheckInSessionQuery>;
}

const LoadedSession = ({ session, query }: LoadedSessionProps) => {
  const { t } = useTranslation('checkIn');
  const { formatDayAndTime } = useDateFormatter();
  const { orgId, userId } = useMembership();
  const path = { orgId, sessionId: session.id };
  const correctionForm = useCorrectionForm(session);
  const decision = useApiMutation({
    ...decideCheckInCorrectionMutation(),
    onError: () => query.refetch(),
  });
  const withdrawal = useApiMutation({
    ...withdrawCheckInCorrectionMutation(),
    onError: () => query.refetch(),
  });
  const pendingCorrection =
    session.allowedActions.includes('decideCorrection') && session.correction;
  const canRequest = session.allowedActions.includes('requestCorrection');

  const confirmWithdrawal = async () => {
    const isConfirmed = await askConfirmation({
      title: t('correction.withdrawTitle'),
      confirmLabel: t('correction.confirmWithdrawal'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate({ path });
  };

  const renderDecisionButtons = ({ endAt }: CorrectionDetail) => (
    <DecisionButtons
      isBusy={decision.isPending}
      onApprove={() => decision.mutate({ path, body: { isApproved: true, endAt } })}
      onDecline={() => decision.mutate({ path, body: { isApproved: false, endAt } })}
    />
  );

  const requestButton = canRequest && (
    <Button
      fill
      label={t('correction.send')}
      isBusy={correctionForm.isPending}
      onPress={correctionForm.submitForm}
    />
  );

  return (
    <Screen
      title={t('correction.title')}
      footer={pendingCorrection ? renderDecisionButtons(pendingCorrection) : requestButton}
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {() => (
            <>
              <RowGroup>
                {session.person.id !== userId && (
                  <ListRow
                    title={session.person.displayName}
                    leading={<Avatar person={session.person} />}
                  />
                )}
                <SessionRow session={session} />
              </RowGroup>
              {session.status === 'autoClosed' && session.correctionStatus !== 'approved' && (
                <Banner
                  tone="amber"
                  icon={ClockAlert}
                  title={t('correction.autoClosedTitle')}
                  message={t('correction.autoClosedMessage', {
                    time: formatDayAndTime(session.lastSeenAt),
                  })}
                />
              )}
              {session.correction && (
                <CorrectionCard correction={session.correction} startAt={session.startAt} />
              )}
              {session.allowedActions.includes('withdrawCorrection') && (
                <Button
                  variant="danger"
                  label={t('correction.withdraw')}
                  isBusy={withdrawal.isPending}
                  onPress={confirmWithdrawal}
                />
              )}
              {canRequest && <CorrectionForm control={correctionForm.control} />}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};

export const CheckInSessionScreen = ({ route }: ScreenProps<'CheckInSession'>) => {
  const { t } = useTranslation('checkIn');
  const query = useCheckInSessionQuery(route.params.sessionId);

  // The key resets the form's default end time when a cached session turns out to have ended.
  return (
    <QueryScreen query={query} title={t('correction.title')}>
      {session => (
        <LoadedSession key={`${session.id} ${session.endAt}`} session={session} query={query} />
      )}
    </QueryScreen>
  );
};
