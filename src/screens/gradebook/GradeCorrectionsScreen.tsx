import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { ValueChange } from '@/components/gradebook/ValueChange';
import {
  Avatar,
  Card,
  Column,
  EmptyState,
  PaginatedList,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useCorrectionListQuery } from '@/hooks/gradebook/useGradebookQueries';
import type { ScreenProps } from '@/routes';
import { formatMark } from '@/utils/grades';
import { joinDetails } from '@/utils/text';

export const GradeCorrectionsScreen = ({ route }: ScreenProps<'GradeCorrections'>) => {
  const { t } = useTranslation('gradebook');
  const { formatDayAndTime } = useDateFormatter();
  const query = useCorrectionListQuery(route.params.classId);

  return (
    <Screen title={t('menu.corrections')}>
      <PaginatedList
        query={query}
        getKey={correction => correction.id}
        emptyState={
          <EmptyState
            icon={History}
            title={t('corrections.empty')}
            message={t('corrections.emptyMessage')}
          />
        }
        renderItem={({ student, oldMark, newMark, reason, correctedBy, correctedAt }) => (
          <Card>
            <Row align="flex-start">
              <Avatar person={student} size={40} />
              <Column fill gap="xs">
                <Text variant="strong">{student.displayName}</Text>
                <ValueChange
                  oldText={formatMark(oldMark)}
                  newText={newMark ? formatMark(newMark) : t('withdrawal.mark')}
                />
                {!!reason && <Text>{reason}</Text>}
                <Text variant="secondary">
                  {joinDetails(correctedBy.displayName, formatDayAndTime(correctedAt))}
                </Text>
              </Column>
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
};
