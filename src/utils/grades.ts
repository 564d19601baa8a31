import { t } from 'i18next';

import type {
  GradebookCell,
  GradeCount,
  GradeOutcome,
  RecordedMark,
  SubjectAverage,
} from '@/services/api/generated/types.gen';

import { joinDetails } from './text';

export const FULL_SCORE = 100;
export const PASS_SCORE = 50;
export const STRENGTH_SCORE = 75;
export const NO_VALUE = '–';

export const formatScore = (score: number | null | undefined) => String(score ?? NO_VALUE);

export const formatGpa = (gpa: number | null | undefined) => gpa?.toFixed(2) ?? NO_VALUE;

export const formatChange = (change: number, digitCount?: number) => {
  const size = Math.abs(change);
  return `${change < 0 ? '−' : '+'}${digitCount ? size.toFixed(digitCount) : size}`;
};

export const formatGradeOrFlag = ({ grade, flag }: Pick<GradeCount, 'grade' | 'flag'>) =>
  grade === null && flag ? t(`gradebook:flags.${flag}`) : formatScore(grade);

/** The grade or flag before a resit. */
export const formatOriginalGrade = ({ originalGrade, flag }: GradeOutcome) =>
  formatGradeOrFlag({ grade: originalGrade, flag });

export const formatMark = ({ score, flag, resitScore }: RecordedMark) =>
  joinDetails(
    flag ? t(`gradebook:flags.${flag}`) : formatScore(score),
    resitScore !== null && t('gradebook:resitValue', { score: resitScore })
  );

/** The mean of `values`, cut to the `digitCount` decimals that each of them has. */
export const computeTruncatedMean = (values: number[], digitCount: number) => {
  if (values.length === 0) return null;
  const scale = 10 ** digitCount;
  const scaledSum = values.reduce((sum, value) => sum + Math.round(value * scale), 0);
  return Math.floor(scaledSum / values.length) / scale;
};

export const isScored = (
  cell: GradebookCell
): cell is GradebookCell & { state: 'marked' | 'entered' } =>
  cell.state === 'marked' || cell.state === 'entered';

export const isUnsettled = (cell: GradebookCell) => !isScored(cell) && cell.state !== 'excused';

export const isFailing = ({ grade, score, flag }: GradeOutcome) =>
  grade === null ? !flag && score !== null && score < PASS_SCORE : grade === 0;

/** Names the subjects of one standing, such as "Strengths (75 and up): Maths, Thai". */
export const describeStanding = (averages: SubjectAverage[], standing: 'strength' | 'weakness') => {
  const subjects = averages.filter(row => row.standing === standing).map(row => row.subject);
  return t(`reports:chart.${standing}`, {
    subjects: subjects.join(', ') || t('reports:chart.none'),
  });
};
