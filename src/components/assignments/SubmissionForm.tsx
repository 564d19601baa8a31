import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/files/AttachmentField';
import { Button, Card, FormTextField } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAttachments } from '@/hooks/files/useAttachments';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { submitWorkMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { zSubmissionCreate } from '@/services/api/generated/zod.gen';

const formSchema = zSubmissionCreate.pick({ text: true });

export const SubmissionForm = ({ assignmentId }: { assignmentId: string }) => {
  const { t } = useTranslation('assignments');
  const { orgId } = useMembership();
  const id = useClientId();
  const files = useAttachments();
  const { form, showRefusal } = useValidatedForm(formSchema, { text: '' });
  const allowLeave = useDiscardGuard(form.formState.isDirty || files.fileIds.length > 0);
  const submission = useApiMutation({
    ...submitWorkMutation(),
    showRefusal,
    onSuccess: allowLeave,
  });
  const submit = form.handleSubmit(({ text }) =>
    submission.mutate({ path: { orgId, assignmentId }, body: { id, text, fileIds: files.fileIds } })
  );

  return (
    <Card>
      <FormTextField control={form.control} name="text" label={t('answer')} multiline />
      <AttachmentField label={t('files')} controls={files} />
      <Button
        label={t('submit')}
        isDisabled={!files.areAllUploaded}
        isBusy={submission.isPending}
        onPress={submit}
      />
    </Card>
  );
};
