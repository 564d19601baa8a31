import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/exams/FigureRow';
import { StandardResults } from '@/components/exams/results/StandardResults';
import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  EmptyState,
  QueryView,
  Row,
  ScrollContent,
  Text,
} from '@/components/ui';
import { useClassExamActions } from '@/hooks/exams/useClassExamActions';
import { useExamAnalysisQuery } from '@/hooks/exams/useExamQueries';
import type { ClassExamDetail } from '@/services/api/generated/types.gen';

import { ScoreHistogram } from './ScoreHistogram';

const ReliabilityCard = ({ kr20 }: { kr20: number | null }) => {
  const { t } = useTranslation('exams');

  return (
    <Card>
      <Row>
        <Column fill gap="none">
          <Text variant="strong">{t('analysis.reliability')}</Text>
          <Text variant="secondary">
            {kr20 === null ? t('analysis.reliabilityUnknown') : t('analysis.reliabilityHint')}
          </Text>
        </Column>
        {kr20 !== null && <Text variant="title">{kr20.toFixed(2)}</Text>}
      </Row>
    </Card>
  );
};

export const StatisticsTab = ({ exam }: { exam: ClassExamDetail }) => {
  const { t } = useTranslation('exams');
  const query = useExamAnalysisQuery(exam.id);
  const actions = useClassExamActions(exam);

  return (
    <ScrollContent onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ statistics, standards, takerCount }) =>
          statistics ? (
            <>
              {exam.allowedActions.includes('release') && (
                <Banner
                  tone="purple"
                  icon={Megaphone}
                  title={t('teacher.notReleased')}
                  action={{ label: t('teacher.release'), onPress: actions.confirmRelease }}
                />
              )}
              <Card>
                <Row justify="space-between">
                  <Text role="heading" variant="strong">
                    {t('analysis.distribution')}
                  </Text>
                  <Badge label={t('analysis.takerCount', { count: takerCount })} />
                </Row>
                <ScoreHistogram distribution={statistics.distribution} />
                <FigureRow
                  figures={[
                    { value: statistics.mean.toFixed(1), label: t('analysis.mean'), tone: 'blue' },
                    { value: statistics.median.toFixed(1), label: t('analysis.median') },
                    { value: statistics.standardDeviation.toFixed(1), label: t('analysis.sd') },
                  ]}
                />
                <Text variant="secondary" align="center">
                  {t('analysis.range', {
                    minimum: statistics.minimum,
                    maximum: statistics.maximum,
                  })}
                </Text>
              </Card>
              <StandardResults standards={standards} format="percentage" />
              <ReliabilityCard kr20={statistics.kr20} />
              <Button
                variant="outline"
                icon={FileSpreadsheet}
                label={t('teacher.export')}
                isBusy={actions.isExporting}
                onPress={actions.exportResults}
              />
            </>
          ) : (
            <EmptyState
              icon={ChartColumn}
              title={t('analysis.emptyTitle')}
              message={t('analysis.emptyMessage')}
            />
          )
        }
      </QueryView>
    </ScrollContent>
  );
};
