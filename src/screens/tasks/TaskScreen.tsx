import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import {
  TaskAssigneeButtons,
  TaskDecisionButtons,
  TaskReopenButton,
} from '@/components/tasks/TaskActionButtons';
import { TaskActivity } from '@/components/tasks/TaskActivity';
import { TaskSummaryCard } from '@/components/tasks/TaskSummaryCard';
import {
  Banner,
  getShownData,
  QueryView,
  RecordMenu,
  Screen,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useTaskQuery } from '@/hooks/tasks/useTaskQueries';
import type { ScreenProps } from '@/routes';
import { deleteTaskMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { TaskDetail } from '@/services/api/generated/types.gen';

const renderFooter = (task: TaskDetail) => {
  if (task.allowedActions.includes('approve')) return <TaskDecisionButtons task={task} />;
  if (task.allowedActions.includes('reopen')) return <TaskReopenButton task={task} />;
  return task.allowedActions.includes('submit') && <TaskAssigneeButtons task={task} />;
};

const getReturnReason = (task: TaskDetail) =>
  task.events.filter(event => event.kind === 'return').pop()?.text;

export const TaskScreen = ({ navigation, route }: ScreenProps<'Task'>) => {
  const { t } = useTranslation('tasks');
  const path = { orgId: useMembership().orgId, taskId: route.params.taskId };
  const query = useTaskQuery(path.taskId);
  const deletion = useApiMutation({
    ...deleteTaskMutation(),
    onSuccess: () => navigation.goBack(),
  });
  const shownTask = getShownData(query);

  return (
    <Screen
      title={t('detailTitle')}
      footer={shownTask && renderFooter(shownTask)}
      actions={
        shownTask?.isDeletable && (
          <RecordMenu
            title={shownTask.title}
            deleteConfirmation={{ title: t('delete.title'), message: t('delete.message') }}
            onEdit={
              shownTask.isEditable
                ? () => navigation.navigate('TaskForm', { task: shownTask })
                : undefined
            }
            onDelete={() => deletion.mutate({ path })}
          />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {task => (
            <>
              {task.status === 'returned' && (
                <Banner
                  tone="amber"
                  icon={Undo2}
                  title={t('return.banner')}
                  message={getReturnReason(task)}
                />
              )}
              {task.needsAssignee && (
                <Banner
                  tone="amber"
                  icon={UserRoundX}
                  title={t('unassigned.title')}
                  message={t('unassigned.message')}
                />
              )}
              <TaskSummaryCard task={task} />
              <SectionHeader title={t('activity')} />
              <TaskActivity task={task} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};
