import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Gradient, IconButton, Row, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { rotateInviteCodeMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { replaceOrganisation } from '@/services/session';
import { askConfirmation } from '@/store/feedback';
import { radii, spacing } from '@/theme';

export const InviteCodeCard = () => {
  const { t } = useTranslation('organisations');
  const { system } = useAdapters();
  const { orgId, organisation, hasPermission } = useMembership();
  const { name, inviteCode } = organisation;
  const rotation = useApiMutation({
    ...rotateInviteCodeMutation(),
    onSuccess: replaceOrganisation,
  });
  if (!inviteCode) return null;

  const rotateCode = async () => {
    const isConfirmed = await askConfirmation({
      title: t('rotate.title'),
      message: t('rotate.message'),
      confirmLabel: t('rotate.action'),
    });
    if (isConfirmed) rotation.mutate({ path: { orgId } });
  };

  return (
    <Gradient hasRings style={styles.card}>
      <Row wrap justify="space-between">
        <Column gap="none">
          <Text variant="secondary" color="onGradient">
            {t('inviteCode')}
          </Text>
          <Text
            testID="invite-code"
            selectable
            variant="title"
            color="onGradient"
            style={styles.code}
          >
            {inviteCode}
          </Text>
        </Column>
        <Row gap="sm">
          {hasPermission('manageOrganisation') && (
            <IconButton
              icon={RefreshCw}
              label={t('rotate.action')}
              variant="onGradient"
              isDisabled={rotation.isPending}
              onPress={rotateCode}
            />
          )}
          <IconButton
            icon={Share}
            label={t('shareInvite')}
            variant="onGradient"
            onPress={() => system.shareText(t('inviteText', { name, inviteCode }))}
          />
        </Row>
      </Row>
    </Gradient>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderRadius: radii.card },
  code: { letterSpacing: 2 },
});
