import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Column, IconTile, Row, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { decideLateExamAnswersMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ExamLateAnswers } from '@/services/api/generated/types.gen';

interface LateAnswersCardProps {
  classExamId: string;
  lateAnswers: ExamLateAnswers;
}

export const LateAnswersCard = ({ classExamId, lateAnswers }: LateAnswersCardProps) => {
  const { t } = useTranslation('exams');
  const { orgId } = useMembership();
  const { formatDayAndTime } = useDateFormatter();
  const decision = useApiMutation(decideLateExamAnswersMutation());
  const { attemptId, status, changedCount, receivedAt, scoreIfAccepted } = lateAnswers;

  const buildDecisionProps = (isAccepted: boolean) => ({
    fill: true,
    isBusy: decision.isPending && decision.variables.body.isAccepted === isAccepted,
    onPress: () =>
      decision.mutate({ path: { orgId, classExamId, attemptId }, body: { isAccepted } }),
  });

  return (
    <Card>
      <Row>
        <IconTile icon={ClockAlert} tone={status === 'accepted' ? 'green' : 'amber'} />
        <Column fill gap="none">
          <Text variant="strong">{t('late.title')}</Text>
          <Text variant="secondary">
            {t('late.received', { time: formatDayAndTime(receivedAt) })}
          </Text>
        </Column>
      </Row>
      {status !== 'pending' && <Text variant="strong">{t(`late.statuses.${status}`)}</Text>}
      {status !== 'accepted' && (
        <>
          <Text>{t('late.effect', { count: changedCount, score: scoreIfAccepted })}</Text>
          {lateAnswers.isAfterRelease && (
            <Banner tone="amber" icon={TriangleAlert} title={t('late.afterRelease')} />
          )}
          <Row>
            {status === 'pending' && (
              <Button
                variant="secondary"
                label={t('late.decline')}
                {...buildDecisionProps(false)}
              />
            )}
            <Button variant="solid" label={t('late.accept')} {...buildDecisionProps(true)} />
          </Row>
        </>
      )}
    </Card>
  );
};
