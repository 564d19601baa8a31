import { useTranslation } from 'react-i18next';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { Column, IconTile, ListRow, Text } from '@/components/ui';
import type { ReportLine } from '@/services/api/generated/types.gen';
import { formatGradeOrFlag, formatOriginalGrade, formatScore, isFailing } from '@/utils/grades';
import { joinDetails } from '@/utils/text';

export const ReportLineRow = ({ line, isPrimary }: { line: ReportLine; isPrimary: boolean }) => {
  const { t } = useTranslation(['reports', 'gradebook']);
  const { outcome, credits, hours } = line;
  const hasOpenFlag = !!outcome.flag && !outcome.hasResit;
  const isProgress = outcome.grade === null && !outcome.flag;
  const details = joinDetails(
    line.subjectCode,
    credits !== null && t('credits', { count: credits }),
    hours !== null && t('hours', { count: hours }),
    !isProgress && outcome.score !== null && t('gradebook:points', { count: outcome.score })
  );
  const termScores = t('termScores', {
    first: formatScore(line.firstTermScore),
    second: formatScore(line.secondTermScore),
  });

  return (
    <ListRow
      title={line.className}
      subtitle={[details, isPrimary && termScores].filter(Boolean).join('\n')}
      leading={<IconTile {...LEARNING_AREA_STYLES[line.learningArea]} />}
      trailing={
        !isProgress && (
          <Column gap="none" align="flex-end">
            <Text
              aria-label={t('gradebook:gradeValue', { grade: formatGradeOrFlag(outcome) })}
              variant="header"
              color={hasOpenFlag || isFailing(outcome) ? 'red' : 'text'}
            >
              {formatGradeOrFlag(outcome)}
            </Text>
            {outcome.hasResit && (
              <Text variant="caption" color="mutedText">
                {t('resitFrom', { grade: formatOriginalGrade(outcome) })}
              </Text>
            )}
          </Column>
        )
      }
    />
  );
};
