import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';

import { isMissed } from '@/components/exams/results/itemOutcomes';
import { ReportCards } from '@/components/exams/results/ReportCards';
import { Banner, Button, EmptyState, QueryView, Screen, ScrollContent } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useExamResultQuery } from '@/hooks/exams/useExamQueries';
import type { ScreenProps } from '@/routes';
import type { ExamResult } from '@/services/api/generated/types.gen';

export const ExamResultScreen = ({ navigation, route }: ScreenProps<'ExamResult'>) => {
  const { attemptId } = route.params;
  const { t } = useTranslation('exams');
  const { formatDayAndTime } = useDateFormatter();
  const query = useExamResultQuery(attemptId);
  const items = query.data?.report?.items;
  const hasMissedItems = !!items?.some(isMissed);

  const openReview = (position: number, isWrongOnly = false) =>
    navigation.navigate('ExamReview', { attemptId, position, isWrongOnly });

  const describeWait = ({ answeredCount, questionCount, releasesAt }: ExamResult) =>
    [
      t('answeredOf', { answered: answeredCount, total: questionCount }),
      releasesAt
        ? t('schedule.resultsAt', { time: formatDayAndTime(releasesAt) })
        : t('schedule.resultsManual'),
    ].join('\n');

  return (
    <Screen
      variant="modal"
      title={t('result.title')}
      subtitle={query.data?.title}
      footer={
        items && (
          <Button
            fill
            label={hasMissedItems ? t('result.reviewWrong') : t('result.reviewAll')}
            onPress={() => openReview(0, hasMissedItems)}
          />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {result => (
            <>
              {result.lateStatus && (
                <Banner
                  tone={result.lateStatus === 'accepted' ? 'green' : 'amber'}
                  icon={ClockAlert}
                  title={t('late.title')}
                  message={t(`late.statuses.${result.lateStatus}`)}
                />
              )}
              {result.report ? (
                <ReportCards result={result} report={result.report} onPressQuestion={openReview} />
              ) : (
                <EmptyState
                  icon={ClipboardCheck}
                  tone="green"
                  title={t('result.submitted')}
                  message={describeWait(result)}
                />
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};
