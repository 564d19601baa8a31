import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { hideRetryToast } from '@/store/feedback';

/** Calls `hideRetryToast` when a value of the form changes. */
export const useHideRetryOnEdit = <Values extends FieldValues>({
  subscribe,
  getValues,
}: Pick<UseFormReturn<Values>, 'subscribe' | 'getValues'>) => {
  useEffect(() => {
    let previousJson = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      // The callback also runs for some updates that change no value.
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        if (json !== previousJson) hideRetryToast();
        previousJson = json;
      },
    });
  }, [getValues, subscribe]);
};
