import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';

import { RichTextView } from '@/components/richText/RichTextView';
import { Card, IconTile, Row, Text } from '@/components/ui';
import type { RichText } from '@/services/api/generated/types.gen';

/** Draws nothing for an empty explanation. */
export const ExplanationCard = ({ explanation }: { explanation: RichText | undefined }) => {
  const { t } = useTranslation('exams');
  if (!explanation?.blocks.length) return null;

  return (
    <Card>
      <Row gap="sm">
        <IconTile icon={Lightbulb} tone="amber" size={32} />
        <Text role="heading" variant="strong">
          {t('explanation')}
        </Text>
      </Row>
      <RichTextView content={explanation} fontSize={17} />
    </Card>
  );
};
