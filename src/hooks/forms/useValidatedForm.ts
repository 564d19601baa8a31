import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';

import type { Refusal } from '@/services/api/errors';

/** A form checked by `schema`. Pass `showRefusal` to `useApiMutation` to show the server's errors. */
export const useValidatedForm = <Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>
) => {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  const showRefusal = (refusal: Refusal, message: string) => {
    const fieldName = refusal.field?.split('.')[0];
    if (!fieldName || !(fieldName in form.getValues())) return false;
    form.setError(fieldName as Path<Input>, { message }, { shouldFocus: true });
    return true;
  };

  return { form, showRefusal };
};
