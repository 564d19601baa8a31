import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { Badge, Card, Column, Row, Text } from '@/components/ui';
import type { TermReport } from '@/services/api/generated/types.gen';
import { usePalette } from '@/theme';
import { formatChange, formatGpa, formatScore } from '@/utils/grades';

const MAX_POINT_COUNT = 6;
const CHART_HEIGHT = 84;
const CHART_PADDING = 12;
// The least range of the vertical axis, so that a small change does not look like a leap.
const MIN_GPA_RANGE = 0.6;
const MIN_SCORE_RANGE = 15;

interface TrendLineProps {
  values: number[];
  minRange: number;
}

const TrendLine = ({ values, minRange }: TrendLineProps) => {
  const { primary, surface, tones } = usePalette();
  const [width, setWidth] = useState(0);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const scale = (CHART_HEIGHT - 2 * CHART_PADDING) / Math.max(highest - lowest, minRange);
  const points = values.map((value, index) => ({
    x: ((index + 0.5) * width) / values.length,
    y: CHART_HEIGHT / 2 - (value - (lowest + highest) / 2) * scale,
  }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const area = `${points[0]?.x},${CHART_HEIGHT} ${line} ${points.at(-1)?.x},${CHART_HEIGHT}`;

  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Polygon points={area} fill={tones.cyan.tint} />
        <Polyline
          points={line}
          fill="none"
          stroke={primary}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {points.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={5} fill={surface} stroke={primary} strokeWidth={3} />
        ))}
      </Svg>
    </View>
  );
};

/** `terms` is newest first. The trend is of GPAs, or of average scores if a term has no GPA. */
export const TrendCard = ({ terms }: { terms: TermReport[] }) => {
  const { t } = useTranslation('reports');
  const shownTerms = terms.slice(0, MAX_POINT_COUNT).reverse();
  const isGpa = shownTerms.every(({ gpa }) => gpa !== null);
  const points = shownTerms.flatMap(({ term, gpa, averageScore }) => {
    const value = isGpa ? (gpa?.value ?? null) : averageScore;
    return value === null ? [] : [{ label: term.label, value }];
  });
  if (points.length < 2) return null;

  const changes = (terms[0]?.subjectAverages ?? [])
    .map(({ subject, change }) => ({ subject, change: change ?? 0 }))
    .sort((first, second) => second.change - first.change);
  const [best, worst] = [changes[0], changes.at(-1)];

  return (
    <Card>
      <Text role="heading" variant="strong">
        {isGpa ? t('trend.gpa') : t('trend.score')}
      </Text>
      <Column gap="xs">
        <TrendLine
          values={points.map(({ value }) => value)}
          minRange={isGpa ? MIN_GPA_RANGE : MIN_SCORE_RANGE}
        />
        <Row gap="none" align="flex-start">
          {points.map(({ label, value }) => (
            <Column key={label} accessible fill gap="none" align="center">
              <Text variant="strong">{isGpa ? formatGpa(value) : formatScore(value)}</Text>
              <Text variant="caption" color="mutedText">
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      </Column>
      {changes.some(({ change }) => change !== 0) && (
        <Column gap="xs" align="flex-start">
          {best && best.change > 0 && (
            <Badge
              tone="green"
              icon={TrendingUp}
              label={t('trend.improved', {
                subject: best.subject,
                change: formatChange(best.change),
              })}
            />
          )}
          {worst && worst.change < 0 && (
            <Badge
              tone="amber"
              icon={TrendingDown}
              label={t('trend.declined', {
                subject: worst.subject,
                change: formatChange(worst.change),
              })}
            />
          )}
        </Column>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
