import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Column, RemoteImage, Text, Touchable } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { FormResponseDetail, FormTemplateField } from '@/services/api/generated/types.gen';
import { createStylesHook, radii, spacing } from '@/theme';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@/utils/signatures';

export const ResponseAnswers = ({ response }: { response: FormResponseDetail }) => {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const styles = useStyles();
  const { signature } = response;

  const renderAnswer = ({ id, type }: FormTemplateField) => {
    if (type === 'signature' && signature) {
      return (
        <Touchable
          aria-label={t('signature.image', { name: response.person.displayName })}
          onPress={() => navigation.navigate('FileViewer', { files: [signature], index: 0 })}
        >
          <RemoteImage url={signature.url} contentFit="contain" style={styles.signature} />
        </Touchable>
      );
    }
    const answer = response.values[id];
    if (!answer) return <Text color="mutedText">{t('unanswered')}</Text>;
    return (
      <Text variant="strong" selectable>
        {type === 'date' ? formatDate(answer) : answer}
      </Text>
    );
  };

  return (
    <Card>
      {!!response.description && <Text color="mutedText">{response.description}</Text>}
      {response.fields.map(field => (
        <Column key={field.id} gap="none">
          <Text variant="secondary">{field.label}</Text>
          {renderAnswer(field)}
        </Column>
      ))}
    </Card>
  );
};

const useStyles = createStylesHook(palette => ({
  signature: {
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    marginTop: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: palette.border,
    // Shows while the image loads, when a blank area would look unsigned.
    backgroundColor: palette.background,
  },
}));
