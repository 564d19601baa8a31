import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { Badge, Column, Gradient, Icon, Row, Text } from '@/components/ui';
import type { LearningArea } from '@/services/api/generated/types.gen';
import { radii, spacing } from '@/theme';

interface ExamCoverProps {
  exam: {
    title: string;
    learningArea: LearningArea;
    questionCount: number;
    durationMinutes: number;
  };
  subtitle: string;
}

export const ExamCover = ({ exam, subtitle }: ExamCoverProps) => {
  const { t } = useTranslation('exams');
  const { icon, tone } = LEARNING_AREA_STYLES[exam.learningArea];

  return (
    <Gradient tone={tone} hasRings style={styles.cover}>
      <Icon source={icon} color="onGradient" size={28} />
      <Column gap="none">
        <Text role="heading" variant="title" color="onGradient">
          {exam.title}
        </Text>
        <Text color="onGradient">{subtitle}</Text>
      </Column>
      <Row gap="sm" wrap>
        <Badge
          tone="onGradient"
          icon={ListChecks}
          label={t('questionCount', { count: exam.questionCount })}
        />
        <Badge
          tone="onGradient"
          icon={Timer}
          label={t('minutes', { count: exam.durationMinutes })}
        />
      </Row>
    </Gradient>
  );
};

const styles = StyleSheet.create({
  cover: { padding: 20, gap: spacing.gap, borderRadius: radii.card },
});
