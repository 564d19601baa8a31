import { useTranslation } from 'react-i18next';

import { ExplanationCard } from '@/components/exams/ExplanationCard';
import { QuestionPager } from '@/components/exams/QuestionPager';
import { QuestionView } from '@/components/exams/QuestionView';
import { getOutcome, isMissed, OUTCOME_STYLES } from '@/components/exams/results/itemOutcomes';
import { Badge, QueryFallback, Screen, ScrollContent } from '@/components/ui';
import { useExamResultQuery } from '@/hooks/exams/useExamQueries';
import type { ScreenProps } from '@/routes';
import { joinDetails } from '@/utils/text';

export const ExamReviewScreen = ({ navigation, route }: ScreenProps<'ExamReview'>) => {
  const { attemptId, position, isWrongOnly } = route.params;
  const { t } = useTranslation(['exams', 'common']);
  const query = useExamResultQuery(attemptId);
  const report = query.data?.report;
  const shownItems = report?.items.filter(item => !isWrongOnly || isMissed(item)) ?? [];
  const item = shownItems[Math.min(position, shownItems.length - 1)];

  if (!report || !item) {
    return (
      <Screen title={t('result.reviewAll')}>
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      </Screen>
    );
  }

  const outcome = getOutcome(item);
  const chosenCaption = query.data?.isOwn ? t('result.yourAnswer') : t('result.studentAnswer');

  const getChoiceProps = (choiceIndex: number) => {
    const isKey = choiceIndex === item.answerIndex;
    const isChosen = choiceIndex === item.chosenIndex;
    const caption = joinDetails(isKey && t('correctAnswer'), isChosen && chosenCaption);
    if (isKey) return { mark: 'correct', caption } as const;
    return isChosen && outcome === 'wrong' ? ({ mark: 'wrong', caption } as const) : { caption };
  };

  return (
    <Screen
      title={t('questionPosition', {
        number: report.items.indexOf(item) + 1,
        total: report.items.length,
      })}
      subtitle={joinDetails(item.standardCode, item.indicator) || query.data?.title}
      actions={<Badge {...OUTCOME_STYLES[outcome]} label={t(`result.outcomes.${outcome}`)} />}
      footer={
        <QuestionPager
          position={position}
          questionCount={shownItems.length}
          onChange={nextPosition => navigation.setParams({ position: nextPosition })}
          lastAction={{ label: t('common:done'), onPress: navigation.goBack }}
        />
      }
    >
      <ScrollContent key={position}>
        <QuestionView
          paper={report.paper}
          questionIndex={item.questionIndex}
          getChoiceProps={getChoiceProps}
        />
        <ExplanationCard explanation={item.explanation} />
      </ScrollContent>
    </Screen>
  );
};
