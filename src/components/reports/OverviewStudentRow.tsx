import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Column, Row, Text, Touchable } from '@/components/ui';
import type { OverviewStudent, StudentRiskKind } from '@/services/api/generated/types.gen';
import { spacing, type Tone } from '@/theme';
import { formatGpa, formatScore } from '@/utils/grades';

import { describeStudent } from './describeStudent';

const RISK_TONES: Record<StudentRiskKind, Tone> = {
  failing: 'red',
  incomplete: 'red',
  lowAttendance: 'red',
  missingWork: 'amber',
};

interface OverviewStudentRowProps {
  row: OverviewStudent;
  /** Names the classes behind each risk. */
  isDetailed: boolean;
  onPress: () => void;
}

export const OverviewStudentRow = ({ row, isDetailed, onPress }: OverviewStudentRowProps) => {
  const { t } = useTranslation('reports');
  const { student, gpa, risks } = row;
  const RiskList = isDetailed ? Column : Row;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Avatar person={student} size={40} />
      <Column fill gap="none">
        <Text variant="strong" numberOfLines={2}>
          {student.displayName}
        </Text>
        <Text variant="secondary">{describeStudent(student)}</Text>
        {risks.length > 0 && (
          <RiskList gap="xs" wrap={!isDetailed} style={styles.risks}>
            {risks.map(({ kind, classNames }) => (
              <Row key={kind} gap="sm" align="flex-start">
                <Badge tone={RISK_TONES[kind]} label={t(`overview.risks.${kind}`)} />
                {isDetailed && (
                  <Text variant="secondary" color="text" style={styles.classNames}>
                    {classNames.join(', ')}
                  </Text>
                )}
              </Row>
            ))}
          </RiskList>
        )}
      </Column>
      <Text variant="header">{gpa ? formatGpa(gpa.value) : formatScore(row.averageScore)}</Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.gap,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.gap,
  },
  risks: { marginTop: spacing.xs },
  classNames: { paddingTop: 2 },
});
