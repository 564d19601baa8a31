import { getISODay, parseISO } from 'date-fns';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Card, Column, Row, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { PersonWorkHours } from '@/services/api/generated/types.gen';
import { createStylesHook, spacing } from '@/theme';
import type { DateFormatter } from '@/utils/dates';
import { formatHours, formatWeekday, sumSeconds } from '@/utils/workHours';

// Rounded down, so that seven columns never exceed the row.
const COLUMN_PERCENT = 14.28;

/** The labels and calendar offset of a period's days, computed once for all of its people. */
export const buildDayGrid = (formatter: DateFormatter, days: string[]) => ({
  labels: days.map(day =>
    days.length > 7 ? formatter.formatPattern(day, 'd') : formatWeekday(formatter, day)
  ),
  leadingColumnCount: days[0] ? getISODay(parseISO(days[0])) - 1 : 0,
});

interface PersonHoursCardProps {
  hours: PersonWorkHours;
  grid: ReturnType<typeof buildDayGrid>;
  onPress: () => void;
}

export const PersonHoursCard = ({ hours, grid, onPress }: PersonHoursCardProps) => {
  const { t } = useTranslation('checkIn');
  const styles = useStyles();
  const { formatTime } = useDateFormatter();
  const { person, secondsByDay, checkedInAt, autoClosedCount } = hours;

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <Avatar person={person} size={40} />
        <Column fill gap="none" align="flex-start">
          <Text variant="strong" numberOfLines={2}>
            {person.displayName}
          </Text>
          <Row gap="xs" wrap>
            {!!checkedInAt && (
              <Badge
                tone="green"
                label={t('attendance.since', { time: formatTime(checkedInAt) })}
              />
            )}
            {autoClosedCount > 0 && (
              <Badge tone="amber" icon={TriangleAlert} label={t('statuses.autoClosed')} />
            )}
          </Row>
        </Column>
        <Text variant="header">{formatHours(sumSeconds(secondsByDay))}</Text>
      </Row>
      <Row gap="none" wrap style={styles.grid}>
        <View style={{ width: `${grid.leadingColumnCount * COLUMN_PERCENT}%` }} />
        {secondsByDay.map((seconds, index) => (
          <View key={index} style={styles.slot}>
            <View style={[styles.cell, seconds > 0 && styles.workedCell]}>
              <Text variant="caption" color={seconds > 0 ? 'cyan' : 'mutedText'} numberOfLines={1}>
                {grid.labels[index]}
              </Text>
              <Text
                variant="badge"
                color={seconds > 0 ? 'cyan' : 'mutedText'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {seconds > 0 ? formatHours(seconds) : '–'}
              </Text>
            </View>
          </View>
        ))}
      </Row>
    </Card>
  );
};

const useStyles = createStylesHook(palette => ({
  card: { gap: spacing.sm },
  grid: { margin: -2 },
  slot: { width: `${COLUMN_PERCENT}%`, padding: 2 },
  cell: { alignItems: 'center', borderRadius: 8, backgroundColor: palette.background },
  workedCell: { backgroundColor: palette.tones.cyan.tint },
}));
