import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { describeStudent } from '@/components/reports/describeStudent';
import {
  Avatar,
  Badge,
  Button,
  Card,
  EmptyState,
  ListRow,
  PaginatedList,
  ProgressBar,
  Screen,
  Text,
} from '@/components/ui';
import { useAssessmentListQuery } from '@/hooks/reports/useReportQueries';
import type { ScreenProps } from '@/routes';
import type { AssessedStudent } from '@/services/api/generated/types.gen';
import { formatLevelAndRoom } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

const AssessmentBadge = ({ row: { assessment, isComplete } }: { row: AssessedStudent }) => {
  const { t } = useTranslation('reports');
  const { ratings, activities, comment } = assessment;

  if (isComplete) return <Badge tone="green" icon={Check} label={t('assessment.complete')} />;
  return comment || Object.keys({ ...ratings, ...activities }).length > 0 ? (
    <Badge tone="amber" label={t('assessment.partial')} />
  ) : (
    <Badge label={t('assessment.blank')} />
  );
};

export const HomeroomAssessmentsScreen = (props: ScreenProps<'HomeroomAssessments'>) => {
  const { navigation, route } = props;
  const { t } = useTranslation('reports');
  const query = useAssessmentListQuery(route.params);
  const room = query.data;
  const students = room?.students ?? [];
  const completeCount = students.filter(({ isComplete }) => isComplete).length;
  const progress = t('assessment.progress', { completeCount, studentCount: students.length });

  return (
    <Screen
      title={t('assessment.title')}
      subtitle={room && joinDetails(formatLevelAndRoom(room.homeroom), room.term.label)}
      footer={
        students.length > 0 && (
          <Button
            fill
            icon={CheckCheck}
            label={t('assessment.setAll')}
            onPress={() => navigation.navigate('RoomAssessment', route.params)}
          />
        )
      }
    >
      <PaginatedList
        query={{ ...query, items: students }}
        isGrouped
        header={
          students.length > 0 && (
            <Card>
              <Text variant="strong">{progress}</Text>
              <ProgressBar
                label={progress}
                segments={[{ fraction: completeCount / students.length, tone: 'green' }]}
              />
              <Text variant="secondary">{t('assessment.visibility')}</Text>
            </Card>
          )
        }
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t('overview.noStudents')}
            message={t('overview.noStudentsMessage')}
          />
        }
        getKey={({ student }) => student.id}
        renderItem={row => (
          <ListRow
            title={row.student.displayName}
            subtitle={describeStudent({ ...row.student, homeroom: null })}
            leading={<Avatar person={row.student} size={40} />}
            trailing={<AssessmentBadge row={row} />}
            onPress={() =>
              navigation.navigate('StudentAssessment', {
                ...route.params,
                studentId: row.student.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
};
