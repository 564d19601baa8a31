import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { Badge, EmptyState, IconTile, ListRow, PaginatedList } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useAssignmentListQuery } from '@/hooks/assignments/useAssignmentQueries';
import type { ClassDetail } from '@/services/api/generated/types.gen';

import { SubmissionBadge } from './SubmissionBadge';

export const AssignmentList = ({ schoolClass }: { schoolClass: ClassDetail }) => {
  const { t } = useTranslation('assignments');
  const navigation = useNavigation();
  const { formatDayAndTime } = useDateFormatter();
  const query = useAssignmentListQuery(schoolClass.id);
  const { tone } = LEARNING_AREA_STYLES[schoolClass.learningArea];

  return (
    <PaginatedList
      query={query}
      isGrouped
      getKey={assignment => assignment.id}
      emptyState={<EmptyState icon={PencilLine} tone={tone} title={t('empty')} />}
      renderItem={({ id, title, dueAt, maxScore, ownSubmission, waitingCount }) => (
        <ListRow
          title={title}
          subtitle={t('due', { time: formatDayAndTime(dueAt) })}
          leading={<IconTile icon={PencilLine} tone={tone} />}
          trailing={
            schoolClass.isTeacher ? (
              !!waitingCount && (
                <Badge tone="amber" label={t('waitingCount', { total: waitingCount })} />
              )
            ) : (
              <SubmissionBadge submission={ownSubmission} maxScore={maxScore} />
            )
          }
          onPress={() => navigation.navigate('Assignment', { assignmentId: id })}
        />
      )}
    />
  );
};
