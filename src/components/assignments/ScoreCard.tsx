import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Gradient, Row, Text } from '@/components/ui';
import type { StudentSubmission } from '@/services/api/generated/types.gen';
import { radii, spacing } from '@/theme';

export const ScoreCard = ({
  submission,
  maxScore,
}: {
  submission: StudentSubmission;
  maxScore: number;
}) => {
  const { t } = useTranslation('assignments');

  return (
    <Gradient tone={submission.score === 0 ? 'gray' : 'green'} hasRings style={styles.card}>
      <Row justify="space-between">
        <Text variant="label" color="onGradient">
          {t('work.yourScore')}
        </Text>
        {submission.late && <Badge tone="onGradient" icon={Clock} label={t('status.late')} />}
      </Row>
      <Text variant="display" color="onGradient">
        {`${submission.score}/${maxScore}`}
      </Text>
      {!!submission.comment && (
        <Text selectable color="onGradient">
          {submission.comment}
        </Text>
      )}
    </Gradient>
  );
};

const styles = StyleSheet.create({ card: { padding: spacing.gutter, borderRadius: radii.card } });
