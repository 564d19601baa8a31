import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, Row, Text } from '@/components/ui';

const KIND_STYLES = {
  aptitude: { icon: Sparkles, tone: 'purple', titleKey: 'aptitude' },
  comment: { icon: MessageSquareQuote, tone: 'blue', titleKey: 'assessment.comment' },
} as const;

interface TeacherNotesCardProps {
  kind: keyof typeof KIND_STYLES;
  notes: { text: string; byline: string }[];
}

export const TeacherNotesCard = ({ kind, notes }: TeacherNotesCardProps) => {
  const { t } = useTranslation('reports');
  const { icon, tone, titleKey } = KIND_STYLES[kind];
  if (notes.length === 0) return null;

  return (
    <Card>
      <Row gap="sm">
        <Icon source={icon} color={tone} size={18} />
        <Text role="heading" variant="strong">
          {t(titleKey)}
        </Text>
      </Row>
      {notes.map(({ text, byline }, index) => (
        <Column key={index} gap="none">
          <Text variant="reading" style={styles.note}>
            {text}
          </Text>
          {!!byline && <Text variant="secondary">{byline}</Text>}
        </Column>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({ note: { fontSize: 16, lineHeight: 26 } });
