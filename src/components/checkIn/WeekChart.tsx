import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { CheckInWeek } from '@/services/api/generated/types.gen';
import { usePalette } from '@/theme';
import { formatHours, formatWeekday, sumSeconds } from '@/utils/workHours';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;
const FULL_DAY_SECONDS = 8 * 3600;

export const WeekChart = ({ week }: { week: CheckInWeek }) => {
  const { t } = useTranslation('checkIn');
  const formatter = useDateFormatter();
  const { primary, border } = usePalette();
  const maxSeconds = Math.max(FULL_DAY_SECONDS, ...week.secondsByDay);

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="strong">{t(week.days.includes(week.today) ? 'thisWeek' : 'total')}</Text>
        <Text variant="strong">{formatHours(sumSeconds(week.secondsByDay))}</Text>
      </Row>
      <Row gap="sm" align="flex-end">
        {week.days.map((day, index) => {
          const seconds = week.secondsByDay[index] ?? 0;
          const isToday = day === week.today;
          const barStyle = {
            height: Math.max(MIN_BAR_HEIGHT, (seconds / maxSeconds) * MAX_BAR_HEIGHT),
            backgroundColor: seconds > 0 ? primary : border,
            opacity: seconds > 0 && !isToday ? 0.4 : 1,
          };
          return (
            <Column
              key={day}
              fill
              gap="xs"
              accessible
              aria-label={`${formatter.formatPattern(day, 'EEEE')} ${formatHours(seconds)}`}
            >
              {seconds > 0 && (
                <Text
                  variant="caption"
                  color="mutedText"
                  align="center"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {formatHours(seconds)}
                </Text>
              )}
              <View style={[styles.bar, barStyle]} />
              <Text
                variant={isToday ? 'badge' : 'caption'}
                color={isToday ? 'primary' : 'mutedText'}
                align="center"
                numberOfLines={1}
              >
                {formatWeekday(formatter, day)}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ bar: { borderRadius: 8 } });
