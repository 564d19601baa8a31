import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, ListRow, RowGroup, SectionHeader, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { ExamAttemptSummary } from '@/services/api/generated/types.gen';

/** The finished attempts, each of which opens its result. Draws nothing when there is none. */
export const AttemptHistory = ({ attempts }: { attempts: ExamAttemptSummary[] }) => {
  const { t } = useTranslation('exams');
  const navigation = useNavigation();
  const { formatDayAndTime } = useDateFormatter();
  const finishedAttempts = attempts.filter(attempt => attempt.finishedAt);
  if (finishedAttempts.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('intro.history')} />
      <RowGroup>
        {finishedAttempts.map(({ id, number, startedAt, score }) => (
          <ListRow
            key={id}
            title={t('intro.attemptNumber', { number })}
            subtitle={formatDayAndTime(startedAt)}
            leading={<IconTile icon={ClipboardCheck} tone={score === null ? 'purple' : 'green'} />}
            trailing={
              score === null ? (
                <Badge tone="purple" label={t('intro.awaitingResult')} />
              ) : (
                <Text variant="header">{score}</Text>
              )
            }
            onPress={() => navigation.navigate('ExamResult', { attemptId: id })}
          />
        ))}
      </RowGroup>
    </>
  );
};
