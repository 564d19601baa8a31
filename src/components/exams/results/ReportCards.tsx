import { useTranslation } from 'react-i18next';

import { QuestionGrid } from '@/components/exams/QuestionGrid';
import { Badge, Card, Column, Row, Text } from '@/components/ui';
import type { ExamReport, ExamResult } from '@/services/api/generated/types.gen';
import { getGivenName, joinDetails } from '@/utils/text';

import { getOutcome, OUTCOME_STYLES } from './itemOutcomes';
import { LessonSuggestion } from './LessonSuggestion';
import { ScoreRing } from './ScoreRing';
import { StandardResults } from './StandardResults';

const TALLIED_OUTCOMES = ['correct', 'wrong', 'unanswered'] as const;

const getPraise = (score: number) => {
  if (score >= 80) return 'excellent';
  return score >= 50 ? 'good' : 'keepGoing';
};

interface ReportCardsProps {
  result: ExamResult;
  report: ExamReport;
  onPressQuestion: (position: number) => void;
}

export const ReportCards = ({ result, report, onPressQuestion }: ReportCardsProps) => {
  const { t } = useTranslation('exams');
  const { score, classMean } = report;
  const elapsedMs = Date.parse(result.finishedAt) - Date.parse(result.startedAt);
  const name = getGivenName(result.studentName);
  const tallies = TALLIED_OUTCOMES.map(outcome => ({
    outcome,
    total: report.items.filter(item => getOutcome(item) === outcome).length,
  })).filter(({ outcome, total }) => total > 0 || outcome === 'correct');
  const cells = report.items.map((item, position) => ({
    ...OUTCOME_STYLES[getOutcome(item)],
    label: joinDetails(
      t('questionNumber', { number: position + 1 }),
      t(`result.outcomes.${getOutcome(item)}`)
    ),
  }));

  return (
    <>
      <Card>
        <Row gap="gutter">
          <ScoreRing score={score} />
          <Column fill gap="sm">
            <Text variant="header">
              {result.isOwn ? t(`result.praise.${getPraise(score)}`, { name }) : result.studentName}
            </Text>
            <Row gap="xs" wrap>
              {tallies.map(({ outcome, total }) => (
                <Badge
                  key={outcome}
                  {...OUTCOME_STYLES[outcome]}
                  label={t(`result.tallies.${outcome}`, { total })}
                />
              ))}
            </Row>
            <Column gap="none">
              <Text variant="secondary">
                {t('result.timeTaken', { minutes: Math.max(1, Math.round(elapsedMs / 60_000)) })}
              </Text>
              {classMean !== null && (
                <Text variant="secondary">{t('result.classMean', { score: classMean })}</Text>
              )}
            </Column>
          </Column>
        </Row>
      </Card>
      <StandardResults standards={report.standards} format="count">
        {report.lessons.map(lesson => (
          <LessonSuggestion key={lesson.id} lesson={lesson} />
        ))}
      </StandardResults>
      <Card>
        <Row justify="space-between">
          <Text role="heading" variant="strong">
            {t('result.byQuestion')}
          </Text>
          <Text variant="secondary">{t('result.tapToReview')}</Text>
        </Row>
        <QuestionGrid cells={cells} onPress={onPressQuestion} />
      </Card>
    </>
  );
};
