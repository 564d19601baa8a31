import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/files/AttachmentField';
import { Button, Card, FormTextField, Screen, ScrollContent } from '@/components/ui';
import { useAttachments } from '@/hooks/files/useAttachments';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useTaskAction } from '@/hooks/tasks/useTaskAction';
import type { ScreenProps } from '@/routes';
import { zTaskActionRequest } from '@/services/api/generated/zod.gen';

const formSchema = zTaskActionRequest.pick({ text: true });

export const TaskSubmissionScreen = ({ navigation, route }: ScreenProps<'TaskSubmission'>) => {
  const { t } = useTranslation('tasks');
  const files = useAttachments();
  const { form } = useValidatedForm(formSchema, { text: '' });
  const allowLeave = useDiscardGuard(form.formState.isDirty || files.fileIds.length > 0);
  const { applyAction, isPending } = useTaskAction(route.params.taskId, () => {
    allowLeave();
    navigation.goBack();
  });
  const submitForm = form.handleSubmit(({ text }) =>
    applyAction({ action: 'submit', text, fileIds: files.fileIds })
  );

  return (
    <Screen
      variant="modal"
      title={t('submit.title')}
      subtitle={route.params.title}
      footer={
        <Button
          fill
          icon={Send}
          label={t('submit.confirm')}
          isDisabled={!files.areAllUploaded}
          isBusy={isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <Card>
          <FormTextField control={form.control} name="text" label={t('submit.note')} multiline />
          <AttachmentField label={t('attachments')} controls={files} />
        </Card>
      </ScrollContent>
    </Screen>
  );
};
