import { isWeekend, parseISO } from 'date-fns';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import {
  Column,
  FixedCell,
  FixedColumnGrid,
  Icon,
  Row,
  Text,
  Touchable,
  useGridStyles,
  useGridWidths,
} from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { Person, PersonWorkHours, WorkHoursReport } from '@/services/api/generated/types.gen';
import { createStylesHook, spacing } from '@/theme';
import { formatHours, formatWeekday, sumSeconds } from '@/utils/workHours';

const DAY_WIDTH_FRACTION = 0.7;

interface MonthHoursTableProps {
  report: WorkHoursReport;
  rows: PersonWorkHours[];
  onOpenDay: (person: Person, day: string) => void;
  onRefresh: () => Promise<unknown>;
}

/** People by the days of a month. Each person's total stays in view with the name. */
export const MonthHoursTable = ({ report, rows, onOpenDay, onRefresh }: MonthHoursTableProps) => {
  const { t } = useTranslation('checkIn');
  const formatter = useDateFormatter();
  const gridStyles = useGridStyles();
  const styles = useStyles();
  const { nameWidth, cellWidth } = useGridWidths();
  const width = cellWidth * DAY_WIDTH_FRACTION;
  const visibleDayCount = Math.floor((useWindowDimensions().width - nameWidth) / width);
  // Today is the last day in view, because later days have no hours.
  const firstVisibleIndex = Math.max(0, report.days.indexOf(report.today) + 1 - visibleDayCount);
  const columns = report.days.map(day => ({
    day,
    label: formatter.formatPattern(day, 'd MMM'),
    style: [gridStyles.cell, { width }, isWeekend(parseISO(day)) && styles.weekend],
  }));

  const renderHeader = (scrollX: SharedValue<number>) => (
    <View style={[gridStyles.row, styles.header]}>
      <FixedCell scrollX={scrollX}>
        <Column fill justify="center" style={styles.name}>
          <Text variant="label">{t('attendance.name')}</Text>
        </Column>
      </FixedCell>
      {columns.map(({ day, style }) => (
        <View key={day} style={[style, day === report.today && gridStyles.totalCell]}>
          <Text variant="caption" color="mutedText">
            {formatWeekday(formatter, day)}
          </Text>
          <Text variant="label">{formatter.formatPattern(day, 'd')}</Text>
        </View>
      ))}
    </View>
  );

  const renderRow = (hours: PersonWorkHours, scrollX: SharedValue<number>) => {
    const { person, secondsByDay, autoClosedCount } = hours;
    return (
      <View testID={`month-row-${person.id}`} style={gridStyles.row}>
        <FixedCell scrollX={scrollX}>
          <Column fill gap="none" justify="center" style={styles.name}>
            <Text variant="label" numberOfLines={2}>
              {person.displayName}
            </Text>
            <Row gap="xs">
              <Text variant="badge" color="cyan">
                {t('hours', { hours: formatHours(sumSeconds(secondsByDay)) })}
              </Text>
              {autoClosedCount > 0 && (
                <View role="img" aria-label={t('statuses.autoClosed')}>
                  <Icon source={TriangleAlert} color="amber" size={14} />
                </View>
              )}
            </Row>
          </Column>
        </FixedCell>
        {columns.map(({ day, label, style }, index) => {
          const seconds = secondsByDay[index] ?? 0;
          if (day > report.today) return <View key={day} style={style} />;
          return (
            <Touchable
              key={day}
              aria-label={`${person.displayName}, ${label}: ${formatHours(seconds)}`}
              onPress={() => onOpenDay(person, day)}
              style={style}
            >
              <Text
                variant="secondary"
                color={seconds > 0 ? 'text' : 'mutedText'}
                numberOfLines={1}
              >
                {seconds > 0 ? formatHours(seconds) : '–'}
              </Text>
            </Touchable>
          );
        })}
      </View>
    );
  };

  return (
    <FixedColumnGrid
      key={report.days[0]}
      rows={rows}
      initialScrollX={firstVisibleIndex * width}
      scrollingWidth={columns.length * width}
      getKey={row => row.person.id}
      renderHeader={renderHeader}
      renderRow={renderRow}
      onRefresh={onRefresh}
    />
  );
};

const useStyles = createStylesHook(palette => ({
  header: { borderTopWidth: 1 },
  name: { paddingLeft: spacing.gutter, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  weekend: { backgroundColor: palette.background },
}));
