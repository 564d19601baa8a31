import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup } from '@/components/ui';
import { useToDoQuery } from '@/hooks/assignments/useAssignmentQueries';
import { joinDetails } from '@/utils/text';

const SUMMARISED_SECTIONS = ['missing', 'today', 'thisWeek'] as const;

export const ToDoSummaryRow = () => {
  const { t } = useTranslation('assignments');
  const navigation = useNavigation();
  const { items, hasNextPage } = useToDoQuery();
  const counts = SUMMARISED_SECTIONS.map(section => {
    const total = items.filter(item => item.section === section).length;
    const isPartial = hasNextPage && items.at(-1)?.section === section;
    return total > 0 && `${t(`toDo.sections.${section}`)} ${total}${isPartial ? '+' : ''}`;
  });

  return (
    <RowGroup>
      <ListRow
        title={t('toDo.title')}
        subtitle={joinDetails(...counts) || t('toDo.subtitle')}
        leading={<IconTile icon={ListChecks} tone="amber" />}
        onPress={() => navigation.navigate('ToDo')}
      />
    </RowGroup>
  );
};
