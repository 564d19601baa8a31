import { t } from 'i18next';
import { z } from 'zod';

import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { FormTemplateField } from '@/services/api/generated/types.gen';
import { isSignatureBlank, type Stroke } from '@/utils/signatures';
import { parseTypedNumber } from '@/utils/text';

/** By field id. An untouched field is undefined. */
export type Answers = Record<string, string | Stroke[] | undefined>;

const findNumberError = ({ minimum, maximum }: FormTemplateField, text: string) => {
  const number = parseTypedNumber(text);
  if (Number.isNaN(number)) return t('validation.number');
  if (number < (minimum ?? -Infinity)) return t('forms:errors.form_number_too_small', { minimum });
  return number > (maximum ?? Infinity) && t('forms:errors.form_number_too_large', { maximum });
};

const findAnswerError = (field: FormTemplateField, answer: Answers[string]) => {
  const { type, required } = field;
  if (type === 'signature') {
    const strokes = Array.isArray(answer) ? answer : [];
    const isExpected = required || strokes.length > 0;
    return isExpected && isSignatureBlank(strokes) && t('forms:errors.form_signature_blank');
  }
  const text = typeof answer === 'string' ? answer.trim() : '';
  if (!text) return required && t(type === 'choice' ? 'validation.choice' : 'validation.required');
  return type === 'number' && findNumberError(field, text);
};

/** Shows every missing or malformed answer at once. The server checks them again. */
export const useAnswerForm = (fields: FormTemplateField[]) => {
  const schema = z.custom<Answers>().superRefine((answers, context) => {
    for (const field of fields) {
      const message = findAnswerError(field, answers[field.id]);
      if (message) context.addIssue({ code: 'custom', path: [field.id], message });
    }
  });
  return useValidatedForm<Answers, Answers>(schema, {});
};

/** Leaves out the answers to questions that were removed while the user was filling in the form. */
export const toResponseContent = (fields: FormTemplateField[], answers: Answers) => {
  const values: Record<string, string> = {};
  let signatureStrokes: Stroke[] = [];
  for (const { id } of fields) {
    const answer = answers[id];
    if (Array.isArray(answer)) signatureStrokes = answer;
    else if (answer) values[id] = answer;
  }
  return { values, signatureStrokes };
};
