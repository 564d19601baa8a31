import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { EmptyState, IconTile, ListRow, PaginatedList, Screen } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useReusableAssignmentsQuery } from '@/hooks/assignments/useAssignmentQueries';
import type { ScreenProps } from '@/routes';
import { formatClassName } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

export const ReuseAssignmentScreen = ({ navigation, route }: ScreenProps<'ReuseAssignment'>) => {
  const { t } = useTranslation(['assignments', 'classes']);
  const { formatDate } = useDateFormatter();
  const { classId } = route.params;
  const query = useReusableAssignmentsQuery();

  return (
    <Screen variant="modal" title={t('classes:reuse')}>
      <PaginatedList
        query={query}
        isGrouped
        getKey={assignment => assignment.id}
        emptyState={
          <EmptyState icon={Copy} title={t('reuse.empty')} message={t('reuse.emptyMessage')} />
        }
        renderItem={({ id, title, learningArea, dueAt, ...schoolClass }) => (
          <ListRow
            title={title}
            subtitle={joinDetails(formatClassName(schoolClass), formatDate(dueAt))}
            leading={<IconTile {...LEARNING_AREA_STYLES[learningArea]} />}
            onPress={() =>
              navigation.replace('AssignmentForm', { classId, sourceAssignmentId: id })
            }
          />
        )}
      />
    </Screen>
  );
};
