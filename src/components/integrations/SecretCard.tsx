import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Row, Text } from '@/components/ui';
import { showToast } from '@/store/feedback';
import { createStylesHook, radii, spacing } from '@/theme';

export const SecretCard = ({ secret, onDone }: { secret: string; onDone: () => void }) => {
  const { t } = useTranslation(['integrations', 'common']);
  const styles = useStyles();

  const copySecret = async () => {
    if (await setStringAsync(secret)) showToast({ kind: 'success', message: t('copied') });
  };

  return (
    <Card>
      <Banner
        tone="amber"
        icon={TriangleAlert}
        title={t('shownOnce.title')}
        message={t('shownOnce.message')}
      />
      <Text testID="api-key-secret" variant="strong" selectable style={styles.secret}>
        {secret}
      </Text>
      <Row>
        <Button variant="secondary" label={t('common:done')} onPress={onDone} />
        <Button fill icon={Copy} label={t('copy')} onPress={copySecret} />
      </Row>
    </Card>
  );
};

const useStyles = createStylesHook(palette => ({
  secret: { padding: spacing.gap, borderRadius: radii.input, backgroundColor: palette.background },
}));
