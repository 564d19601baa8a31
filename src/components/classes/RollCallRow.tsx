import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text, Touchable } from '@/components/ui';
import type {
  ClassAttendanceSummary,
  ClassStudent,
  RollCallStatus,
} from '@/services/api/generated/types.gen';
import { zRollCallStatus } from '@/services/api/generated/zod.gen';
import { radii, sizes, spacing, usePalette, type Tone } from '@/theme';
import { joinDetails } from '@/utils/text';

import { ATTENDANCE_TONES } from './AttendanceBadge';

export const ROLL_CALL_TONES: Record<RollCallStatus, Tone> = {
  present: 'green',
  late: 'amber',
  excused: 'blue',
  absent: 'red',
};

interface RollCallRowProps {
  student: ClassStudent;
  attendance: ClassAttendanceSummary | null | undefined;
  status: RollCallStatus | null;
  onChange: (status: RollCallStatus) => void;
}

export const RollCallRow = ({ student, attendance, status, onChange }: RollCallRowProps) => {
  const { t } = useTranslation(['classes', 'common']);
  const { tones } = usePalette();

  return (
    <Row gap="sm" style={styles.row}>
      <Column fill gap="none">
        <Text variant="label" numberOfLines={2}>
          {student.displayName}
        </Text>
        <Text variant="secondary">
          {joinDetails(
            student.rollNumber !== null && t('common:rollNumber', { number: student.rollNumber }),
            !!attendance?.total && `${attendance.percent}%`
          )}
        </Text>
        {attendance && attendance.standing !== 'sufficient' && (
          <Text variant="badge" color={ATTENDANCE_TONES[attendance.standing]}>
            {t(`rollCall.warnings.${attendance.standing}`)}
          </Text>
        )}
      </Column>
      <Row
        role="radiogroup"
        aria-label={student.displayName}
        gap="none"
        style={[styles.marks, { backgroundColor: tones.gray.tint }]}
      >
        {zRollCallStatus.options.map(option => {
          const isSelected = option === status;
          const { foreground } = tones[ROLL_CALL_TONES[option]];
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`rollCall.statuses.${option}`)}
              onPress={() => onChange(option)}
              style={[styles.mark, isSelected && { backgroundColor: foreground }]}
            >
              <Text variant="badge" color={isSelected ? 'onPrimary' : 'gray'}>
                {t(`rollCall.marks.${option}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  marks: { borderRadius: radii.input },
  mark: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
