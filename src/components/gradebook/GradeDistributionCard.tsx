import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui';
import type { GradeCount } from '@/services/api/generated/types.gen';
import { fixedColors, usePalette } from '@/theme';
import { formatGradeOrFlag } from '@/utils/grades';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;

export const GradeDistributionCard = ({ gradeCounts }: { gradeCounts: GradeCount[] }) => {
  const { t } = useTranslation('gradebook');
  const { tones, primary } = usePalette();
  const maxCount = Math.max(1, ...gradeCounts.map(({ studentCount }) => studentCount));

  const getBarColor = ({ grade, flag, studentCount }: GradeCount) => {
    if (studentCount === 0) return tones.gray.tint;
    if (flag) return fixedColors.warningFill;
    return grade === 0 ? tones.red.foreground : primary;
  };

  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('summary.distribution')}
      </Text>
      <Row gap="xs" align="flex-end">
        {gradeCounts.map(gradeCount => {
          const grade = formatGradeOrFlag(gradeCount);
          const count = gradeCount.studentCount;
          const height = Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);
          const students = t('studentCount', { count });
          return (
            <Column
              key={grade}
              accessible
              role="img"
              aria-label={t('summary.distributionLabel', { grade, students })}
              fill
              gap="none"
              align="center"
            >
              <Text variant="badge">{count > 0 ? count : ' '}</Text>
              <View style={[styles.bar, { height, backgroundColor: getBarColor(gradeCount) }]} />
              <Text
                variant="caption"
                color="mutedText"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {grade}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: { width: '80%', maxWidth: 32, marginBottom: 2, borderRadius: 5 },
});
