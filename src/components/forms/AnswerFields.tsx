import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ChoiceRow,
  Column,
  Field,
  Text,
  TextField,
  WallClockInput,
} from '@/components/ui';
import type { Answers } from '@/hooks/formTemplates/useAnswerForm';
import type { FormTemplateField } from '@/services/api/generated/types.gen';

import { describeLimits, NUMBER_KEYBOARD } from './numberFields';
import { SignaturePad } from './SignaturePad';

const MAX_ANSWER_LENGTH = 2_000;

interface AnswerFieldProps {
  control: Control<Answers>;
  definition: FormTemplateField;
}

const AnswerField = ({ control, definition }: AnswerFieldProps) => {
  const { t } = useTranslation(['forms', 'common']);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: definition.id });
  const { type, required, options } = definition;
  const label = required ? definition.label : t('optionalLabel', { label: definition.label });
  const error = fieldState.error?.message;
  const text = typeof value === 'string' ? value : '';

  if (type === 'text' || type === 'number') {
    return (
      <TextField
        ref={ref}
        label={label}
        hint={describeLimits(definition)}
        error={error}
        value={text}
        onChangeText={onChange}
        maxLength={MAX_ANSWER_LENGTH}
        multiline={type === 'text'}
        keyboardType={type === 'number' ? NUMBER_KEYBOARD : 'default'}
        style={{ minHeight: 0 }}
      />
    );
  }

  return (
    <Field label={label} error={error}>
      {type === 'choice' && (
        <Column gap="none">
          {options.map(option => (
            <ChoiceRow
              key={option}
              role="radio"
              title={option}
              isChecked={option === text}
              onPress={() => onChange(option)}
            />
          ))}
        </Column>
      )}
      {type === 'date' && (
        <WallClockInput
          mode="date"
          label={label}
          value={text || null}
          isInvalid={!!error}
          onChange={onChange}
        />
      )}
      {type === 'signature' && (
        <SignaturePad
          label={label}
          strokes={Array.isArray(value) ? value : []}
          isInvalid={!!error}
          onChange={onChange}
        />
      )}
      {!required && !!text && (
        <Button variant="link" isCompact label={t('common:clear')} onPress={() => onChange('')} />
      )}
    </Field>
  );
};

interface AnswerFieldsProps {
  control: Control<Answers>;
  description: string;
  fields: FormTemplateField[];
}

/** A form's body, for filling it in and for the builder's preview. */
export const AnswerFields = ({ control, description, fields }: AnswerFieldsProps) => (
  <>
    {!!description && <Text color="mutedText">{description}</Text>}
    {fields.map(definition => (
      <Card key={definition.id}>
        <AnswerField control={control} definition={definition} />
      </Card>
    ))}
  </>
);
