import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { GradebookRow } from '@/services/api/generated/types.gen';
import { formatGradeOrFlag, formatMark, formatScore } from '@/utils/grades';

import { ScoreHero } from './ScoreHero';

export const StudentResultHero = ({ row }: { row: GradebookRow }) => {
  const { t } = useTranslation('gradebook');
  const { outcome, firstTermScore, attendance, publishedMark } = row;

  return (
    <ScoreHero
      label={row.termScore === null ? t('total') : t('termScore')}
      value={formatScore(row.mark.score)}
      badge={
        (outcome.grade !== null || outcome.flag) && (
          <Badge tone="onGradient" label={t('gradeValue', { grade: formatGradeOrFlag(outcome) })} />
        )
      }
      details={[
        firstTermScore !== null &&
          t('result.yearTotal', { score: formatScore(outcome.score), firstTermScore }),
        attendance.percent !== null && t('result.attendance', { percent: attendance.percent }),
        publishedMark && t('result.published', { mark: formatMark(publishedMark) }),
      ]}
    />
  );
};
