import Info from 'lucide-react-native/icons/info';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { ScoreHero } from '@/components/gradebook/ScoreHero';
import { Badge, Banner, RowGroup } from '@/components/ui';
import type { ReportCard, TermReport } from '@/services/api/generated/types.gen';
import { formatChange, formatGpa, formatScore } from '@/utils/grades';
import { joinDetails } from '@/utils/text';

import { AssessmentSummary } from './AssessmentSummary';
import { MasterySection } from './MasterySection';
import { ReportLineRow } from './ReportLineRow';
import { SubjectChartCard } from './SubjectChartCard';
import { TeacherNotesCard } from './TeacherNotesCard';
import { TrendCard } from './TrendCard';

const getNoticeName = ({ isPartial, gpa }: TermReport) => {
  if (isPartial) return 'partial';
  if (!gpa) return 'progress';
  return gpa.isProvisional ? 'provisional' : null;
};

const TermHero = ({ report }: { report: TermReport }) => {
  const { t } = useTranslation('reports');
  const { gpa, gpax, gpaChange, isPrimary, attendancePercent } = report;
  const attendance = attendancePercent !== null && t('attendance', { percent: attendancePercent });

  if (!gpa) {
    return (
      <ScoreHero
        label={t('averageScore')}
        value={formatScore(report.averageScore)}
        details={[t('subjectCount', { count: report.lines.length }), attendance]}
      />
    );
  }
  return (
    <ScoreHero
      label={isPrimary ? t('yearGpa') : t('gpa')}
      value={formatGpa(gpa.value)}
      badge={
        !!gpaChange && (
          <Badge
            tone="onGradient"
            icon={gpaChange > 0 ? TrendingUp : TrendingDown}
            label={t('change', { change: formatChange(gpaChange, 2) })}
          />
        )
      }
      details={[
        joinDetails(!isPrimary && t('credits', { count: gpa.creditsTaken }), attendance),
        joinDetails(
          t('gpaxValue', { value: formatGpa(gpax?.value) }),
          gpax?.isProvisional && t('provisional')
        ),
      ]}
    />
  );
};

export const TermReportSections = ({ card, report }: { card: ReportCard; report: TermReport }) => {
  const { t } = useTranslation('reports');
  const { assessment } = report;
  const noticeName = getNoticeName(report);
  const commentByline = joinDetails(report.homeroomTeacherName, t('homeroomTeacher'));

  return (
    <>
      <TermHero report={report} />
      {noticeName && <Banner tone="blue" icon={Info} title={t(`notices.${noticeName}`)} />}
      <SubjectChartCard averages={report.subjectAverages} />
      <TeacherNotesCard
        kind="aptitude"
        notes={report.aptitudeNotes.map(({ text, teacherName, className }) => ({
          text,
          byline: joinDetails(teacherName, className),
        }))}
      />
      <RowGroup>
        {report.lines.map(line => (
          <ReportLineRow key={line.id} line={line} isPrimary={report.isPrimary} />
        ))}
      </RowGroup>
      <TrendCard terms={card.terms.slice(card.terms.indexOf(report))} />
      <MasterySection studentId={card.student.id} termId={report.term.id} />
      <TeacherNotesCard
        kind="comment"
        notes={assessment?.comment ? [{ text: assessment.comment, byline: commentByline }] : []}
      />
      {assessment && <AssessmentSummary assessment={assessment} />}
    </>
  );
};
