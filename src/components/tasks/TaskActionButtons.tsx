import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionButtons } from '@/components/approvals/DecisionButtons';
import { Button, TextPromptSheet } from '@/components/ui';
import { useTaskAction } from '@/hooks/tasks/useTaskAction';
import type { TaskDetail } from '@/services/api/generated/types.gen';
import { zTaskActionRequest } from '@/services/api/generated/zod.gen';

const reasonSchema = zTaskActionRequest.shape.text.unwrap().unwrap().min(1);

export const TaskDecisionButtons = ({ task }: { task: TaskDetail }) => {
  const { t } = useTranslation('tasks');
  const [isReturning, setIsReturning] = useState(false);
  const { applyAction, isPending } = useTaskAction(task.id, () => setIsReturning(false));

  return (
    <>
      <DecisionButtons
        declineLabel={t('return.action')}
        isBusy={isPending}
        onApprove={() => applyAction({ action: 'approve' })}
        onDecline={() => setIsReturning(true)}
      />
      <TextPromptSheet
        title={t('return.title')}
        label={t('return.reason')}
        confirmLabel={t('return.confirm')}
        schema={reasonSchema}
        isMultiline
        isOpen={isReturning}
        isBusy={isPending}
        onClose={() => setIsReturning(false)}
        onSubmit={text => applyAction({ action: 'return', text })}
      />
    </>
  );
};

const TaskMainButton = ({ task }: { task: TaskDetail }) => {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { applyAction, isPending } = useTaskAction(task.id);

  if (task.needsAssignee) {
    const openForm = () => navigation.navigate('TaskForm', { task });
    return <Button fill icon={UserRound} label={t('unassigned.action')} onPress={openForm} />;
  }
  if (task.allowedActions.includes('complete')) {
    return (
      <Button
        fill
        icon={Check}
        label={t('complete')}
        isBusy={isPending}
        onPress={() => applyAction({ action: 'complete' })}
      />
    );
  }
  return (
    <Button
      fill
      icon={Send}
      label={t('submit.action')}
      onPress={() => navigation.navigate('TaskSubmission', { taskId: task.id, title: task.title })}
    />
  );
};

export const TaskAssigneeButtons = ({ task }: { task: TaskDetail }) => {
  const { t } = useTranslation('tasks');
  const { applyAction, isPending } = useTaskAction(task.id);

  return (
    <>
      {task.allowedActions.includes('start') && (
        <Button
          variant="secondary"
          label={t('start')}
          isBusy={isPending}
          onPress={() => applyAction({ action: 'start' })}
        />
      )}
      <TaskMainButton task={task} />
    </>
  );
};

export const TaskReopenButton = ({ task }: { task: TaskDetail }) => {
  const { t } = useTranslation('tasks');
  const { applyAction, isPending } = useTaskAction(task.id);

  return (
    <Button
      fill
      variant="secondary"
      icon={RotateCcw}
      label={t('reopen')}
      isBusy={isPending}
      onPress={() => applyAction({ action: 'reopen' })}
    />
  );
};
