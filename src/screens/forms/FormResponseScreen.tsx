import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionButtons } from '@/components/approvals/DecisionButtons';
import { ResponseAnswers } from '@/components/forms/ResponseAnswers';
import { RESPONSE_TONES } from '@/components/forms/ResponseStatusBadge';
import {
  Avatar,
  Banner,
  Button,
  getShownData,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollContent,
  TextPromptSheet,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useFormResponseQuery } from '@/hooks/formTemplates/useFormQueries';
import type { ScreenProps } from '@/routes';
import {
  decideFormResponseMutation,
  withdrawFormResponseMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { zFormResponseDecision } from '@/services/api/generated/zod.gen';
import { askConfirmation } from '@/store/feedback';
import { joinDetails } from '@/utils/text';

const STATUS_ICONS = { submitted: Hourglass, approved: CircleCheck, rejected: CircleX };
const commentSchema = zFormResponseDecision.shape.comment.unwrap().unwrap();

export const FormResponseScreen = ({ navigation, route }: ScreenProps<'FormResponse'>) => {
  const { t } = useTranslation('forms');
  const { formatDayAndTime } = useDateFormatter();
  const path = { orgId: useMembership().orgId, responseId: route.params.responseId };
  const query = useFormResponseQuery(path.responseId);
  const [isRejecting, setIsRejecting] = useState(false);
  const decision = useApiMutation({
    ...decideFormResponseMutation(),
    onSuccess: () => setIsRejecting(false),
    onError: () => void query.refetch(),
  });
  const withdrawal = useApiMutation({
    ...withdrawFormResponseMutation(),
    onSuccess: () => navigation.goBack(),
  });
  const canDecide = !!getShownData(query)?.allowedActions.includes('decide');

  const confirmWithdrawal = async () => {
    const confirmation = {
      title: t('withdraw.title'),
      confirmLabel: t('withdraw.action'),
      isDestructive: true,
    };
    if (await askConfirmation(confirmation)) withdrawal.mutate({ path });
  };

  return (
    <Screen
      title={query.data?.title}
      footer={
        canDecide && (
          <DecisionButtons
            isBusy={decision.isPending}
            onApprove={() => decision.mutate({ path, body: { isApproved: true } })}
            onDecline={() => setIsRejecting(true)}
          />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {response => (
            <>
              <Banner
                tone={RESPONSE_TONES[response.status]}
                icon={STATUS_ICONS[response.status]}
                title={t(`decisions.${response.status}`, { name: response.approver.displayName })}
                message={joinDetails(
                  response.decidedAt && formatDayAndTime(response.decidedAt),
                  response.decisionComment
                )}
              />
              <RowGroup>
                <ListRow
                  title={response.person.displayName}
                  subtitle={formatDayAndTime(response.submittedAt)}
                  leading={<Avatar person={response.person} />}
                />
              </RowGroup>
              <ResponseAnswers response={response} />
              {response.allowedActions.includes('withdraw') && (
                <Button
                  variant="danger"
                  label={t('withdraw.action')}
                  isBusy={withdrawal.isPending}
                  onPress={confirmWithdrawal}
                />
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
      <TextPromptSheet
        title={t('reject.title')}
        label={t('reject.reason')}
        confirmLabel={t('reject.confirm')}
        schema={commentSchema}
        isMultiline
        isOpen={isRejecting && canDecide}
        isBusy={decision.isPending}
        onClose={() => setIsRejecting(false)}
        onSubmit={comment => decision.mutate({ path, body: { isApproved: false, comment } })}
      />
    </Screen>
  );
};
