import { t } from 'i18next';
import { z } from 'zod';

import { parseTypedNumber } from './text';

/** Translates zod's messages, so that forms can use the schemas generated from the API. */
export const translateValidationIssue: z.core.$ZodErrorMap = issue => {
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'number') return t('validation.minValue', { minimum: issue.minimum });
      return issue.minimum === 1
        ? t('validation.required')
        : t('validation.minLength', { minimum: issue.minimum });
    case 'too_big':
      if (issue.origin === 'number') return t('validation.maxValue', { maximum: issue.maximum });
      return issue.origin === 'array'
        ? t('validation.maxItems', { maximum: issue.maximum })
        : t('validation.maxLength', { maximum: issue.maximum });
    case 'invalid_type':
      if (issue.expected === 'int') return t('validation.integer');
      return issue.expected === 'number' ? t('validation.number') : t('validation.required');
    case 'invalid_format':
      return issue.format === 'email' ? t('validation.email') : t('validation.invalid');
    case 'invalid_value':
      return t('validation.choice');
    default:
      return t('validation.invalid');
  }
};

/** Applies `schema` to a text field's trimmed value. */
export const fromTrimmedText = <Output>(schema: z.ZodType<Output, string>) =>
  z.string().trim().pipe(schema);

/** Applies `schema` to the number in a text field, typed in Arabic or Thai digits. */
export const fromNumberText = (schema: z.ZodType<number, number>) =>
  z.string().transform(parseTypedNumber).pipe(schema);
