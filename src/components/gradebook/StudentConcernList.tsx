import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import type { GradebookRow } from '@/services/api/generated/types.gen';
import { formatGradeOrFlag, isFailing } from '@/utils/grades';
import { joinDetails } from '@/utils/text';

const ConcernBadge = ({ row: { outcome, mark, suggestedFlag } }: { row: GradebookRow }) => {
  const { t } = useTranslation('gradebook');

  if (outcome.flag && !outcome.hasResit) {
    return <Badge tone="red" label={formatGradeOrFlag(outcome)} />;
  }
  if (suggestedFlag && !mark.flag) {
    const label = t('summary.suggested', { flag: t(`flags.${suggestedFlag}`) });
    return <Badge tone="amber" label={label} />;
  }
  return isFailing(outcome) && <Badge tone="red" label={t('summary.failing')} />;
};

export const hasConcern = ({ outcome, suggestedFlag }: GradebookRow) =>
  isFailing(outcome) || (!outcome.hasResit && !!(outcome.flag ?? suggestedFlag));

interface StudentConcernListProps {
  title: string;
  classId: string;
  rows: GradebookRow[];
}

/** Students who need a decision, each of whom opens their result. Draws nothing without rows. */
export const StudentConcernList = ({ title, classId, rows }: StudentConcernListProps) => {
  const { t } = useTranslation('gradebook');
  const navigation = useNavigation();
  if (rows.length === 0) return null;

  const describeRow = ({ mark, missingCount, suggestedFlag, attendance }: GradebookRow) =>
    joinDetails(
      mark.score === null ? t('noScore') : t('points', { count: mark.score }),
      missingCount > 0 && t('missingCount', { count: missingCount }),
      suggestedFlag === 'lowAttendance' && t('result.attendance', { percent: attendance.percent })
    );

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {rows.map(row => (
          <ListRow
            key={row.student.id}
            title={row.student.displayName}
            subtitle={describeRow(row)}
            leading={<Avatar person={row.student} size={40} />}
            trailing={<ConcernBadge row={row} />}
            onPress={() =>
              navigation.navigate('StudentResult', { classId, studentId: row.student.id })
            }
          />
        ))}
      </RowGroup>
    </>
  );
};
