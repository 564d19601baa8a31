import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import {
  EmptyState,
  FloatingButton,
  IconTile,
  ListRow,
  PaginatedList,
  RowGroup,
  Screen,
} from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useClassListQuery } from '@/hooks/classes/useClassQueries';
import { joinDetails } from '@/utils/text';

export const ClassListScreen = () => {
  const { t } = useTranslation(['classes', 'common']);
  const navigation = useNavigation();
  const canCreate = useMembership().hasPermission('teach');
  const query = useClassListQuery();
  const createAction = {
    label: t('create'),
    icon: Plus,
    onPress: () => navigation.navigate('ClassForm'),
  };

  return (
    <Screen
      variant="tab"
      title={t('common:tabs.ClassList')}
      floatingAction={canCreate && query.items.length > 0 && <FloatingButton {...createAction} />}
    >
      <PaginatedList
        query={query}
        getKey={schoolClass => schoolClass.id}
        emptyState={
          <EmptyState
            icon={GraduationCap}
            accentIcons={[PencilLine, BookOpen]}
            title={t('empty.title')}
            message={canCreate ? t('empty.teacher') : t('empty.student')}
            action={canCreate && createAction}
          />
        }
        renderItem={({ id, name, level, learningArea, studentCount }) => (
          <RowGroup>
            <ListRow
              title={name}
              subtitle={joinDetails(
                t(`common:levels.${level}`),
                t('studentCount', { count: studentCount })
              )}
              leading={<IconTile {...LEARNING_AREA_STYLES[learningArea]} size={52} />}
              onPress={() => navigation.navigate('ClassDetail', { classId: id })}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
};
