import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ToDoSummaryRow } from '@/components/assignments/ToDoSummaryRow';
import { ClassCard } from '@/components/classes/ClassCard';
import { EmptyClassList } from '@/components/classes/EmptyClassList';
import { FloatingButton, IconButton, PaginatedList, Screen } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useClassListQuery } from '@/hooks/classes/useClassQueries';

export const ClassListScreen = () => {
  const { t } = useTranslation(['classes', 'common']);
  const navigation = useNavigation();
  const { hasPermission, organisation } = useMembership();
  const canCreate = hasPermission('teach');
  const query = useClassListQuery();
  const hasClasses = query.items.length > 0;
  const createAction = {
    label: t('create'),
    icon: Plus,
    onPress: () => navigation.navigate('ClassForm'),
  };

  return (
    <Screen
      variant="tab"
      title={t('common:tabs.ClassList')}
      actions={
        <IconButton
          icon={Archive}
          label={t('archive.title')}
          onPress={() => navigation.navigate('ArchivedClasses')}
        />
      }
      floatingAction={canCreate && hasClasses && <FloatingButton {...createAction} />}
    >
      <PaginatedList
        query={query}
        getKey={schoolClass => schoolClass.id}
        header={organisation.role === 'student' && hasClasses && <ToDoSummaryRow />}
        emptyState={<EmptyClassList createAction={canCreate && createAction} />}
        renderItem={schoolClass => <ClassCard schoolClass={schoolClass} />}
      />
    </Screen>
  );
};
