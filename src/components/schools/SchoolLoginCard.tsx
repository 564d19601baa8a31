import KeyRound from 'lucide-react-native/icons/key-round';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Divider, IconTile, Row, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { resetSchoolLoginMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ActivationSlipBatch, DirectoryDetail } from '@/services/api/generated/types.gen';
import { formatActivationCode } from '@/services/pdf/activationSlips';
import { askConfirmation } from '@/store/feedback';

import { useSlipSharing } from './useSlipPrinting';

const CodeRow = ({ label, code, testID }: { label: string; code: string; testID?: string }) => (
  <Row justify="space-between" wrap>
    <Text color="mutedText">{label}</Text>
    <Text selectable variant="header" testID={testID}>
      {code}
    </Text>
  </Row>
);

const IssuedCodes = ({ batch }: { batch: ActivationSlipBatch }) => {
  const { t } = useTranslation(['schools', 'accounts']);
  const { formatDate } = useDateFormatter();
  const shareSlips = useSlipSharing();

  return batch.slips.map(slip => (
    <Column key={slip.studentCode} gap="sm">
      <Divider />
      <CodeRow label={t('accounts:schoolCode')} code={batch.schoolCode} />
      <CodeRow label={t('accounts:studentCode')} code={slip.studentCode} />
      <CodeRow
        testID="activation-code"
        label={t('accounts:activationCode')}
        code={formatActivationCode(slip.activationCode)}
      />
      <Text variant="secondary">{t('login.shownOnce', { date: formatDate(batch.expiresAt) })}</Text>
      <Button
        icon={Printer}
        label={t('login.print')}
        onPress={() => shareSlips(batch, slip.displayName)}
      />
    </Column>
  ));
};

/** The state of a school-issued login, and its new activation code once one is issued. */
export const SchoolLoginCard = ({ student }: { student: DirectoryDetail }) => {
  const { t } = useTranslation('schools');
  const { orgId } = useMembership();
  const { formatDayAndTime } = useDateFormatter();
  const reset = useApiMutation(resetSchoolLoginMutation());
  const isActivated = student.loginState === 'activated';
  const lastCode = student.lastActivationCode;

  const issueCode = async () => {
    const isConfirmed = await askConfirmation({
      title: t('login.confirmTitle', { name: student.displayName }),
      message: t('login.confirmMessage'),
      confirmLabel: t('login.issue'),
    });
    if (isConfirmed) reset.mutate({ path: { orgId, userId: student.id } });
  };

  return (
    <Card>
      <Row>
        <IconTile icon={KeyRound} tone={isActivated ? 'green' : 'amber'} />
        <Column fill gap="none">
          <Text variant="strong">{t(isActivated ? 'login.activated' : 'login.notActivated')}</Text>
          <Text variant="secondary">
            {lastCode
              ? t('login.lastCode', {
                  name: lastCode.issuerName,
                  time: formatDayAndTime(lastCode.issuedAt),
                })
              : t('login.noCode')}
          </Text>
        </Column>
      </Row>
      {reset.data ? (
        <IssuedCodes batch={reset.data} />
      ) : (
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t('login.issue')}
          isBusy={reset.isPending}
          onPress={issueCode}
        />
      )}
    </Card>
  );
};
