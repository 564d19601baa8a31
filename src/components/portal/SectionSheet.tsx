import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useClientId } from '@/hooks/forms/useClientId';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { createPortalSection, renamePortalSection } from '@/services/api/generated/sdk.gen';
import type { PortalSectionInput, PortalSectionSummary } from '@/services/api/generated/types.gen';
import { zPortalSectionInput } from '@/services/api/generated/zod.gen';
import { fromTrimmedText } from '@/utils/validation';

const formSchema = z.object({ title: fromTrimmedText(zPortalSectionInput.shape.title) });

interface SectionSheetProps {
  /** Absent for a new section. */
  section?: PortalSectionSummary;
  isOpen: boolean;
  onClose: () => void;
}

/** Key it by each opening, so that it starts with a fresh form and id. */
export const SectionSheet = ({ section, isOpen, onClose }: SectionSheetProps) => {
  const { t } = useTranslation(['portal', 'common']);
  const { orgId } = useMembership();
  const newId = useClientId();
  const { form, showRefusal } = useValidatedForm(formSchema, { title: section?.title ?? '' });
  const save = useApiMutation({
    mutationFn: (body: PortalSectionInput) =>
      section
        ? renamePortalSection({ path: { orgId, sectionId: section.id }, body, throwOnError: true })
        : createPortalSection({
            path: { orgId },
            body: { ...body, id: newId },
            throwOnError: true,
          }),
    showRefusal,
    onSuccess: onClose,
  });
  const submitForm = form.handleSubmit(values => save.mutate(values));

  return (
    <Sheet
      title={section ? t('sections.rename') : t('sections.add')}
      isOpen={isOpen}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('sections.name')}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        variant="solid"
        label={t('common:save')}
        isBusy={save.isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
};
