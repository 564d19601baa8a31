import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField, Row, Sheet, SwitchRow } from '@/components/ui';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { FormTemplateField } from '@/services/api/generated/types.gen';
import { zFormTemplateField } from '@/services/api/generated/zod.gen';
import { fromTrimmedText } from '@/utils/validation';

const { shape } = zFormTemplateField;

const splitOptions = (text: string) => [
  ...new Set(
    text
      .split('\n')
      .map(line => line.trim())
      .filter(Boolean)
  ),
];

interface FieldEditorSheetProps {
  field: FormTemplateField;
  onSave: (field: FormTemplateField) => void;
  /** Absent for a field that is not in the form yet. */
  onDelete?: () => void;
  onClose: () => void;
}

/** Mount it for one field at a time. */
export const FieldEditorSheet = ({ field, onSave, onDelete, onClose }: FieldEditorSheetProps) => {
  const { t } = useTranslation(['forms', 'common']);
  const isChoice = field.type === 'choice';
  const optionsSchema = shape.options.min(isChoice ? 1 : 0);
  const schema = z.object({
    label: fromTrimmedText(shape.label),
    required: shape.required,
    options: z
      .string()
      .transform(splitOptions)
      .refine(options => optionsSchema.safeParse(options).success, t('builder.optionsError')),
  });
  const { form } = useValidatedForm(schema, {
    label: field.label,
    required: field.required,
    options: field.options.join('\n'),
  });
  const { field: required } = useController({ control: form.control, name: 'required' });

  return (
    <Sheet
      title={t(`fieldTypes.${field.type}`)}
      isOpen
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="label" label={t('builder.label')} />
      {isChoice && (
        <FormTextField
          control={form.control}
          name="options"
          label={t('builder.options')}
          hint={t('builder.optionsHint')}
          multiline
        />
      )}
      <SwitchRow
        title={t('builder.required')}
        value={required.value}
        onChange={required.onChange}
      />
      <Row>
        {onDelete && <Button variant="danger" label={t('common:delete')} onPress={onDelete} />}
        <Button
          fill
          label={t('common:done')}
          onPress={form.handleSubmit(values => onSave({ ...field, ...values }))}
        />
      </Row>
    </Sheet>
  );
};
