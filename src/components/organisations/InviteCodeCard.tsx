import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Gradient, IconButton, Row, Text } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { radii, spacing } from '@/theme';

export const InviteCodeCard = () => {
  const { t } = useTranslation('organisations');
  const { system } = useAdapters();
  const { name, inviteCode } = useMembership().organisation;
  if (!inviteCode) return null;

  return (
    <Gradient hasRings style={styles.card}>
      <Row>
        <Column fill gap="none">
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
        <IconButton
          icon={Share}
          label={t('shareInvite')}
          variant="onGradient"
          onPress={() => system.shareText(t('inviteText', { name, inviteCode }))}
        />
      </Row>
    </Gradient>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderRadius: radii.card },
  code: { letterSpacing: 3 },
});
