import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import {
  deleteClassResourceMutation,
  saveClassResourceMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { ClassResourceLink } from '@/services/api/generated/types.gen';
import { zClassResourceSave } from '@/services/api/generated/zod.gen';
import { askConfirmation } from '@/store/feedback';
import { fromTrimmedText } from '@/utils/validation';

const { shape } = zClassResourceSave;
const formSchema = z.object({ title: fromTrimmedText(shape.title), url: shape.url });

interface ClassResourceFormProps {
  classId: string;
  /** A new resource has an id and an empty `url`. */
  resource: ClassResourceLink;
  onDone: () => void;
}

export const ClassResourceForm = ({ classId, resource, onDone }: ClassResourceFormProps) => {
  const { t } = useTranslation(['classes', 'common']);
  const path = { orgId: useMembership().orgId, classId, resourceId: resource.id };
  const { form, showRefusal } = useValidatedForm(formSchema, resource);
  const saving = useApiMutation({ ...saveClassResourceMutation(), showRefusal, onSuccess: onDone });
  const deletion = useApiMutation({ ...deleteClassResourceMutation(), onSuccess: onDone });

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('resources.deleteQuestion', { title: resource.title }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path });
  };

  return (
    <>
      <FormTextField control={form.control} name="title" label={t('resources.name')} />
      <FormTextField
        control={form.control}
        name="url"
        label={t('resources.address')}
        placeholder="https://"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('common:save')}
        isBusy={saving.isPending}
        onPress={form.handleSubmit(body => saving.mutate({ path, body }))}
      />
      {!!resource.url && (
        <Button variant="danger" label={t('common:delete')} onPress={confirmDeletion} />
      )}
    </>
  );
};
