import { useNavigation, useRoute } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskRow } from '@/components/tasks/TaskRow';
import {
  Button,
  ChipFilter,
  EmptyState,
  FloatingButton,
  IconButton,
  OptionSheet,
  PaginatedList,
  Screen,
  SearchField,
  Tabs,
} from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useSettledValue } from '@/hooks/app/useSettledValue';
import { useTaskListQuery, type TaskFilter } from '@/hooks/tasks/useTaskQueries';
import type { TaskSummary } from '@/services/api/generated/types.gen';
import { zTaskPriority, zTaskScope, zTaskStatus } from '@/services/api/generated/zod.gen';
import type { DateFormatter } from '@/utils/dates';

const getSection = ({ status, dueAt }: TaskSummary, { getDayOffset }: DateFormatter) => {
  if (status === 'approved') return 'done';
  if (!dueAt) return 'undated';
  const dayOffset = getDayOffset(dueAt);
  if (dayOffset < 0) return 'overdue';
  if (dayOffset === 0) return 'today';
  return dayOffset <= 7 ? 'week' : 'later';
};

/** A tab in a company, and a stack screen in a school. */
export const TaskListScreen = () => {
  const { t } = useTranslation(['tasks', 'common']);
  const navigation = useNavigation();
  const isTab = useRoute().name === 'TaskList';
  const formatter = useDateFormatter();
  const { hasPermission } = useMembership();
  const [filter, setFilter] = useState<TaskFilter>({ scope: 'mine' });
  const [isPriorityOpen, setIsPriorityOpen] = useState(false);
  // Null while the search field is closed.
  const [search, setSearch] = useState<string | null>(null);
  const searchText = useSettledValue(search?.trim());
  const query = useTaskListQuery(filter, searchText);
  const scopes = zTaskScope.options.filter(
    scope => scope !== 'all' || hasPermission('approveAnyTask')
  );
  const allOption = { value: undefined, label: t('common:all') };
  // The status `approved` also holds the personal tasks that were marked as done.
  const statusOptions = zTaskStatus.options.map(value => ({
    value,
    label: value === 'approved' ? t('done') : t(`statuses.${value}`),
  }));
  const createAction = {
    label: t('create'),
    icon: Plus,
    onPress: () => navigation.navigate('TaskForm'),
  };

  const clearFilters = () => {
    setFilter({ scope: filter.scope });
    setSearch(null);
  };

  const emptyState =
    filter.status || filter.priority || searchText ? (
      <EmptyState
        icon={ListFilter}
        tone="gray"
        title={t('noMatches')}
        secondaryAction={{ label: t('clearFilters'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon={SquareCheckBig}
        accentIcons={[Flag, Clock]}
        title={t('empty.title')}
        message={t(filter.scope === 'mine' ? 'empty.mine' : 'empty.assigned')}
        action={createAction}
      />
    );

  return (
    <Screen
      variant={isTab ? 'tab' : 'stack'}
      title={t('common:tabs.TaskList')}
      actions={
        <>
          <IconButton
            icon={search === null ? Search : X}
            label={t(search === null ? 'search.open' : 'common:close')}
            onPress={() => setSearch(search === null ? '' : null)}
          />
          <Button
            variant={filter.priority ? 'solid' : 'outline'}
            isCompact
            icon={Flag}
            label={filter.priority ? t(`priorities.${filter.priority}`) : t('priority')}
            onPress={() => setIsPriorityOpen(true)}
          />
        </>
      }
      floatingAction={query.items.length > 0 && <FloatingButton {...createAction} />}
    >
      <PaginatedList
        query={query}
        isGrouped
        getKey={task => task.id}
        getSectionTitle={task => t(`sections.${getSection(task, formatter)}`)}
        renderItem={task => <TaskRow task={task} />}
        emptyState={emptyState}
        header={
          <>
            {search !== null && (
              <SearchField
                autoFocus
                placeholder={t(filter.scope === 'mine' ? 'search.open' : 'search.team')}
                value={search}
                onChangeText={setSearch}
              />
            )}
            {hasPermission('assignTasks') && (
              <Tabs
                variant="segmented"
                options={scopes.map(value => ({ value, label: t(`scopes.${value}`) }))}
                value={filter.scope}
                onChange={scope => setFilter({ ...filter, scope })}
              />
            )}
            <ChipFilter
              options={[allOption, ...statusOptions]}
              value={filter.status}
              onChange={status => setFilter({ ...filter, status })}
            />
          </>
        }
      />
      <OptionSheet
        title={t('priority')}
        isOpen={isPriorityOpen}
        onClose={() => setIsPriorityOpen(false)}
        options={[
          allOption,
          ...zTaskPriority.options.map(value => ({ value, label: t(`priorities.${value}`) })),
        ]}
        value={filter.priority}
        onChange={priority => setFilter({ ...filter, priority })}
      />
    </Screen>
  );
};
