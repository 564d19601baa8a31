import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Column, Icon, ListRow, ProgressBar, Row, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { ExamTaker } from '@/services/api/generated/types.gen';
import { joinDetails } from '@/utils/text';

interface TakerStatusProps {
  taker: ExamTaker;
  questionCount: number;
}

const TakerStatus = ({ taker, questionCount }: TakerStatusProps) => {
  const { t } = useTranslation('exams');

  if (taker.status === 'notStarted') return <Badge label={t('teacher.statuses.notStarted')} />;
  if (taker.status === 'absent') return <Badge tone="amber" label={t('teacher.statuses.absent')} />;
  if (taker.status === 'inProgress') {
    return (
      <Column gap="xs" align="flex-end" style={styles.progress}>
        <Text variant="label" color="blue">{`${taker.answeredCount}/${questionCount}`}</Text>
        <ProgressBar
          label={t('answeredOf', { answered: taker.answeredCount, total: questionCount })}
          segments={[{ fraction: taker.answeredCount / questionCount, tone: 'blue' }]}
        />
      </Column>
    );
  }
  return (
    <Row gap="sm">
      {taker.lateAnswers?.status === 'pending' && <Icon source={ClockAlert} color="amber" />}
      <Text variant="header">{taker.score}</Text>
    </Row>
  );
};

export const TakerRow = ({ onPress, ...props }: TakerStatusProps & { onPress: () => void }) => {
  const { t } = useTranslation(['exams', 'common']);
  const { formatTime } = useDateFormatter();
  const { student, status, deadlineAt, finishedAt, extraMinutes, hasUnusedRetake } = props.taker;

  return (
    <ListRow
      title={student.displayName}
      subtitle={joinDetails(
        student.rollNumber !== null && t('common:rollNumber', { number: student.rollNumber }),
        status === 'inProgress' &&
          deadlineAt &&
          t('teacher.until', { time: formatTime(deadlineAt) }),
        finishedAt && t('teacher.finishedAt', { time: formatTime(finishedAt) }),
        extraMinutes > 0 && t('teacher.plusMinutes', { minutes: extraMinutes }),
        hasUnusedRetake && t('teacher.retakeAllowed'),
        props.taker.lateAnswers?.status === 'pending' && t('late.title')
      )}
      leading={<Avatar person={student} size={40} />}
      trailing={<TakerStatus {...props} />}
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({ progress: { minWidth: 64 } });
