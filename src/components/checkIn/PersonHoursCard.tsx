import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Card, Column, Row, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { PersonWorkHours } from '@/services/api/generated/types.gen';
import { createStylesHook, spacing } from '@/theme';
import { formatHours, formatWeekday, sumSeconds } from '@/utils/workHours';

interface PersonHoursCardProps {
  hours: PersonWorkHours;
  days: string[];
  onPress: () => void;
}

/** One person's week. */
export const PersonHoursCard = ({ hours, days, onPress }: PersonHoursCardProps) => {
  const { t } = useTranslation('checkIn');
  const styles = useStyles();
  const formatter = useDateFormatter();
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
                label={t('attendance.since', { time: formatter.formatTime(checkedInAt) })}
              />
            )}
            {autoClosedCount > 0 && (
              <Badge tone="amber" icon={TriangleAlert} label={t('statuses.autoClosed')} />
            )}
          </Row>
        </Column>
        <Text variant="header">{formatHours(sumSeconds(secondsByDay))}</Text>
      </Row>
      <Row gap="xs">
        {days.map((day, index) => {
          const seconds = secondsByDay[index] ?? 0;
          const color = seconds > 0 ? 'cyan' : 'mutedText';
          return (
            <View key={day} style={[styles.cell, seconds > 0 && styles.workedCell]}>
              <Text variant="caption" color={color} numberOfLines={1}>
                {formatWeekday(formatter, day)}
              </Text>
              <Text variant="badge" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {seconds > 0 ? formatHours(seconds) : '–'}
              </Text>
            </View>
          );
        })}
      </Row>
    </Card>
  );
};

const useStyles = createStylesHook(palette => ({
  card: { gap: spacing.sm },
  cell: { flex: 1, alignItems: 'center', borderRadius: 8, backgroundColor: palette.background },
  workedCell: { backgroundColor: palette.tones.cyan.tint },
}));
