import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Column, FormTextField, Row, Sheet, SwitchRow } from '@/components/ui';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { FormTemplateField } from '@/services/api/generated/types.gen';
import { zFormTemplateField } from '@/services/api/generated/zod.gen';
import { parseTypedNumber } from '@/utils/text';
import { fromTrimmedText } from '@/utils/validation';

import { NUMBER_KEYBOARD } from './numberFields';

const { shape } = zFormTemplateField;
const LIMIT_NAMES = ['minimum', 'maximum'] as const;

const limitSchema = z
  .string()
  .transform((text): number | null | undefined => (text.trim() ? parseTypedNumber(text) : null))
  .pipe(shape.minimum);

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
  const schema = z
    .object({
      label: fromTrimmedText(shape.label),
      required: shape.required,
      options: z
        .string()
        .transform(splitOptions)
        .refine(options => optionsSchema.safeParse(options).success, t('builder.optionsError')),
      minimum: limitSchema,
      maximum: limitSchema,
    })
    .refine(({ minimum, maximum }) => (minimum ?? -Infinity) <= (maximum ?? Infinity), {
      path: ['maximum'],
      message: t('builder.limitsError'),
    });
  const { form } = useValidatedForm(schema, {
    label: field.label,
    required: field.required,
    options: field.options.join('\n'),
    minimum: String(field.minimum ?? ''),
    maximum: String(field.maximum ?? ''),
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
      {field.type === 'number' && (
        <Row align="flex-start">
          {LIMIT_NAMES.map(name => (
            <Column key={name} fill>
              <FormTextField
                control={form.control}
                name={name}
                label={t(`builder.${name}`)}
                placeholder={t('builder.noLimit')}
                keyboardType={NUMBER_KEYBOARD}
              />
            </Column>
          ))}
        </Row>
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
