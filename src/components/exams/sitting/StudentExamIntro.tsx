import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
} from '@/components/ui';
import { useScheduleText } from '@/hooks/exams/useScheduleText';
import { useStartAttempt } from '@/hooks/exams/useStartAttempt';
import type { ClassExamDetail } from '@/services/api/generated/types.gen';
import { formatClassName } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

import { AttemptHistory } from './AttemptHistory';
import { ExamCover } from './ExamCover';
import { ShortTimeBanner } from './ShortTimeBanner';
import { SittingRules } from './SittingRules';

interface StudentExamIntroProps {
  exam: ClassExamDetail;
  onRefresh: () => Promise<unknown>;
}

export const StudentExamIntro = ({ exam, onRefresh }: StudentExamIntroProps) => {
  const { t } = useTranslation('exams');
  const { windowText, releaseText } = useScheduleText(exam);
  const { openAttempt, isStarting, hasLocalAttempt } = useStartAttempt('classExam', exam.id);
  const canResume = hasLocalAttempt || exam.allowedActions.includes('resume');
  const canOpen = canResume || exam.allowedActions.includes('start');
  const isUpcoming = exam.phase === 'scheduled';
  const usedCount = exam.ownAttempts.length;
  const isMissed = exam.phase === 'closed' && usedCount === 0 && !canOpen;

  const getActionLabel = () => {
    if (canResume) return t('intro.resume');
    if (!canOpen) return t('intro.notOpen');
    return usedCount > 0 ? t('intro.startAgain') : t('intro.start');
  };

  return (
    <Screen
      title={t('exam')}
      footer={
        (canOpen || isUpcoming) && (
          <Button
            fill
            label={getActionLabel()}
            isBusy={isStarting}
            isDisabled={!canOpen}
            onPress={openAttempt}
          />
        )
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <ExamCover exam={exam} subtitle={joinDetails(formatClassName(exam), exam.unit)} />
        {isMissed && (
          <Banner
            tone="amber"
            icon={CalendarX}
            title={t('intro.missedTitle')}
            message={t('intro.missedMessage')}
          />
        )}
        {(canOpen || isUpcoming) && !canResume && <ShortTimeBanner exam={exam} />}
        {!!exam.instructions && (
          <Card>
            <Text variant="strong">{t('form.instructions')}</Text>
            <Text>{exam.instructions}</Text>
          </Card>
        )}
        <RowGroup>
          <ListRow
            title={windowText}
            subtitle={releaseText}
            leading={<IconTile icon={CalendarClock} tone="blue" size={40} />}
          />
          <ListRow
            title={t('intro.attemptsUsed', { used: usedCount, limit: exam.attemptLimit })}
            subtitle={exam.attemptLimit > 1 ? t('bestScoreCounts') : undefined}
            leading={<IconTile icon={Repeat} tone="purple" size={40} />}
          />
        </RowGroup>
        <AttemptHistory attempts={exam.ownAttempts} />
        {(canOpen || isUpcoming) && <SittingRules />}
      </ScrollContent>
    </Screen>
  );
};
