import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/files/AttachmentField';
import { MemberField } from '@/components/organisations/MemberField';
import {
  Button,
  Card,
  Field,
  FormDateTimeField,
  FormTextField,
  Screen,
  ScrollContent,
  Tabs,
  Text,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAttachments } from '@/hooks/files/useAttachments';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { ScreenProps } from '@/routes';
import {
  createTaskMutation,
  updateTaskMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { zTaskPriority, zTaskUpdate } from '@/services/api/generated/zod.gen';
import { toAttachment } from '@/services/attachmentUploads';
import { fromTrimmedText } from '@/utils/validation';

const formSchema = zTaskUpdate
  .omit({ attachmentIds: true })
  .extend({ title: fromTrimmedText(zTaskUpdate.shape.title) });

export const TaskFormScreen = ({ navigation, route }: ScreenProps<'TaskForm'>) => {
  const { t } = useTranslation(['tasks', 'common']);
  const { orgId, userId, hasPermission } = useMembership();
  const task = route.params?.task;
  const canChooseAssignee = hasPermission('assignTasks') && task?.status !== 'submitted';
  const id = useClientId();
  const files = useAttachments(task?.attachments.map(toAttachment));
  const [assignee, setAssignee] = useState(task?.assignee ?? null);
  const { form, showRefusal } = useValidatedForm(formSchema, {
    title: task?.title ?? '',
    description: task?.description ?? '',
    assigneeId: task?.assignee.id ?? userId,
    priority: task?.priority ?? 'medium',
    dueAt: task?.dueAt ?? null,
  });
  const { control } = form;
  const assigneeId = useController({ control, name: 'assigneeId' });
  const { field: priority } = useController({ control, name: 'priority' });
  const haveFilesChanged =
    files.fileIds.join() !== (task?.attachments ?? []).map(file => file.id).join();
  const allowLeave = useDiscardGuard(form.formState.isDirty || haveFilesChanged);

  const create = useApiMutation({
    ...createTaskMutation(),
    showRefusal,
    onSuccess: () => {
      allowLeave();
      navigation.replace('Task', { taskId: id });
    },
  });
  const update = useApiMutation({
    ...updateTaskMutation(),
    showRefusal,
    onSuccess: () => {
      allowLeave();
      navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit(values => {
    const body = { ...values, attachmentIds: files.fileIds };
    if (task) update.mutate({ path: { orgId, taskId: task.id }, body });
    else create.mutate({ path: { orgId }, body: { id, ...body } });
  });

  return (
    <Screen
      variant="modal"
      title={t(task ? 'form.editTitle' : 'create')}
      footer={
        <Button
          fill
          label={task ? t('common:save') : t('form.create')}
          isDisabled={!files.areAllUploaded}
          isBusy={create.isPending || update.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <Card>
          <FormTextField control={control} name="title" label={t('form.title')} />
          <FormTextField
            control={control}
            name="description"
            label={t('form.description')}
            multiline
          />
          <AttachmentField label={t('attachments')} controls={files} />
        </Card>
        <Card>
          {canChooseAssignee && (
            <MemberField
              label={t('assignee')}
              placeholder={t('form.myself')}
              error={assigneeId.fieldState.error?.message}
              value={assignee}
              onChange={person => {
                setAssignee(person);
                assigneeId.field.onChange(person.id);
              }}
            />
          )}
          <Field label={t('priority')}>
            <Tabs
              variant="segmented"
              options={zTaskPriority.options.map(value => ({
                value,
                label: t(`priorities.${value}`),
              }))}
              value={priority.value}
              onChange={priority.onChange}
            />
          </Field>
          <FormDateTimeField
            control={control}
            name="dueAt"
            label={t('dueAt')}
            hint={t('form.reminderHint')}
            defaultTime="17:00"
            fallbackTime="23:59"
            isClearable
          />
        </Card>
        {assigneeId.field.value === userId && (
          <Text variant="secondary">{t('form.visibilityHint')}</Text>
        )}
      </ScrollContent>
    </Screen>
  );
};
