import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '@/components/ui';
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

interface ClassResourceSheetProps {
  classId: string;
  /** A new resource has an id and an empty `url`. */
  resource: ClassResourceLink;
  isOpen: boolean;
  onClose: () => void;
}

export const ClassResourceSheet = ({
  classId,
  resource,
  isOpen,
  onClose,
}: ClassResourceSheetProps) => {
  const { t } = useTranslation(['classes', 'common']);
  const path = { orgId: useMembership().orgId, classId, resourceId: resource.id };
  const { form, showRefusal } = useValidatedForm(formSchema, resource);
  const saving = useApiMutation({
    ...saveClassResourceMutation(),
    showRefusal,
    onSuccess: onClose,
  });
  const deletion = useApiMutation({ ...deleteClassResourceMutation(), onSuccess: onClose });

  useEffect(() => {
    if (isOpen) form.reset(resource);
  }, [form, isOpen, resource]);

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('resources.deleteQuestion', { title: resource.title }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path });
  };

  return (
    <Sheet
      title={resource.url ? t('resources.edit') : t('links.add')}
      isOpen={isOpen}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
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
    </Sheet>
  );
};
