import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { fromTrimmedText } from '@/utils/validation';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { FormTextField } from './TextField';

interface TextPromptSheetProps {
  title: string;
  label: string;
  confirmLabel?: string;
  schema: z.ZodType<string, string>;
  defaultText?: string;
  isMultiline?: boolean;
  isOpen: boolean;
  isBusy: boolean;
  onClose: () => void;
  onSubmit: (text: string) => void;
}

/** Asks for one text, such as a reason or a name. The text stays when the sheet is dismissed. */
export const TextPromptSheet = (props: TextPromptSheetProps) => {
  const {
    title,
    label,
    confirmLabel,
    schema,
    defaultText = '',
    isMultiline,
    isOpen,
    isBusy,
    onClose,
    onSubmit,
  } = props;
  const { t } = useTranslation();
  const { form } = useValidatedForm(z.object({ text: fromTrimmedText(schema) }), {
    text: defaultText,
  });

  const applyDefaultText = useEffectEvent((text: string) => {
    if (!isOpen) form.reset({ text });
  });
  useEffect(() => applyDefaultText(defaultText), [defaultText]);

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <FormTextField control={form.control} name="text" label={label} multiline={isMultiline} />
      <Button
        label={confirmLabel ?? t('save')}
        isBusy={isBusy}
        onPress={form.handleSubmit(({ text }) => onSubmit(text))}
      />
    </Sheet>
  );
};
