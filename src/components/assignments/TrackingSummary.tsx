import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Chip, ChipRow, Row, Text, Touchable } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type {
  AssignmentDetail,
  AssignmentProgress,
  TrackingFilter,
} from '@/services/api/generated/types.gen';
import { radii, spacing, usePalette } from '@/theme';

import { GradingProgressBar } from './GradingProgressBar';
import { RemindButton } from './RemindButton';

const TILES = [
  { filter: 'graded', tone: 'green' },
  { filter: 'waiting', tone: 'amber' },
  { filter: 'late', tone: 'purple' },
  { filter: 'unsubmitted', tone: 'red' },
] as const;

interface TrackingSummaryProps {
  assignment: AssignmentDetail;
  progress: AssignmentProgress;
  filter: TrackingFilter;
  onFilterChange: (filter: TrackingFilter) => void;
}

/** The counts of an assignment. Each one filters the list of students below it. */
export const TrackingSummary = ({
  assignment,
  progress,
  filter,
  onFilterChange,
}: TrackingSummaryProps) => {
  const { t } = useTranslation(['assignments', 'classes']);
  const { formatDayAndTime } = useDateFormatter();
  const { tones } = usePalette();
  const chips = [
    { value: 'all', total: progress.studentCount },
    { value: 'questions', total: progress.questionCount },
    { value: 'returned', total: progress.returnedCount },
  ] as const;

  return (
    <>
      <Card>
        <Text variant="label">
          {t('classes:work.due', { time: formatDayAndTime(assignment.dueAt) })}
        </Text>
        <Row gap="sm" align="stretch">
          {TILES.map(({ filter: value, tone }) => (
            <Touchable
              key={value}
              aria-label={`${t(`filters.${value}`)} ${progress[`${value}Count`]}`}
              aria-selected={value === filter}
              onPress={() => onFilterChange(value === filter ? 'all' : value)}
              style={[
                styles.tile,
                {
                  backgroundColor: tones[tone].tint,
                  borderColor: value === filter ? tones[tone].foreground : tones[tone].tint,
                },
              ]}
            >
              <Text variant="title" color={tone}>
                {progress[`${value}Count`]}
              </Text>
              <Text variant="badge" color={tone} align="center">
                {t(`filters.${value}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
        <GradingProgressBar {...progress} />
        <Row justify="space-between" style={styles.footer}>
          <Text variant="secondary">
            {progress.averageScore === null
              ? t('noScores')
              : t('average', { score: progress.averageScore, maxScore: assignment.maxScore })}
          </Text>
          {assignment.allowedActions.includes('grade') && progress.unsubmittedCount > 0 && (
            <RemindButton assignment={assignment} />
          )}
        </Row>
      </Card>
      <ChipRow>
        {chips
          .filter(({ value, total }) => total > 0 || value === filter)
          .map(({ value, total }) => (
            <Chip
              key={value}
              label={`${t(`filters.${value}`)} ${total}`}
              isSelected={value === filter}
              onPress={() => onFilterChange(value)}
            />
          ))}
      </ChipRow>
    </>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.input,
  },
  footer: { minHeight: 38, marginVertical: -spacing.sm },
});
