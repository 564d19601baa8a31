import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, Icon, Row, Text } from '@/components/ui';
import type { SubjectAverage } from '@/services/api/generated/types.gen';
import { createStylesHook, radii, usePalette } from '@/theme';
import { describeStanding, PASS_SCORE, STRENGTH_SCORE } from '@/utils/grades';

const STANDING_LISTS = [
  { standing: 'strength', icon: Star, tone: 'green' },
  { standing: 'weakness', icon: Target, tone: 'red' },
] as const;

export const SubjectChartCard = ({ averages }: { averages: SubjectAverage[] }) => {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const { tones } = usePalette();
  if (averages.length === 0) return null;

  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('chart.title')}
      </Text>
      <Column gap="sm">
        {averages.map(({ subject, average, standing }) => (
          <Row
            key={subject}
            accessible
            role="img"
            aria-label={t('chart.barLabel', { subject, average })}
            gap="sm"
          >
            <Text numberOfLines={2} style={styles.subject}>
              {subject}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, styles[standing], { width: `${average}%` }]} />
              <View style={[styles.threshold, { left: `${PASS_SCORE}%` }]} />
              <View style={[styles.threshold, { left: `${STRENGTH_SCORE}%` }]} />
            </View>
            <Text variant="label" align="right" style={styles.average}>
              {average}
            </Text>
          </Row>
        ))}
      </Column>
      <Column gap="xs" align="flex-start">
        {STANDING_LISTS.map(({ standing, icon, tone: fullTone }) => {
          const tone = averages.some(row => row.standing === standing) ? fullTone : 'gray';
          return (
            <Row
              key={standing}
              gap="sm"
              style={[styles.list, { backgroundColor: tones[tone].tint }]}
            >
              <Icon source={icon} color={tone} size={14} />
              <Text variant="badge" color={tone}>
                {describeStanding(averages, standing)}
              </Text>
            </Row>
          );
        })}
      </Column>
    </Card>
  );
};

const useStyles = createStylesHook(palette => ({
  subject: { width: '38%', fontSize: 14 },
  average: { minWidth: 32 },
  track: {
    flex: 1,
    height: 14,
    overflow: 'hidden',
    borderRadius: 5,
    backgroundColor: palette.tones.gray.tint,
  },
  bar: { height: '100%', borderRadius: 5 },
  strength: { backgroundColor: palette.tones.green.foreground },
  neutral: { backgroundColor: palette.inputBorder },
  weakness: { backgroundColor: palette.tones.red.foreground },
  threshold: { position: 'absolute', width: 2, height: '100%', backgroundColor: palette.surface },
  list: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.input },
}));
