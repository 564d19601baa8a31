import School from 'lucide-react-native/icons/school';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormFieldProps } from '@/components/ui';

import { CODE_INPUT_PROPS, STUDENT_CODE_INPUT_PROPS } from './inputProps';

/** The school code and student ID that name a login without an e-mail address. */
export const SchoolLoginFields = <Values extends { schoolCode: string; studentCode: string }>({
  control,
}: Pick<FormFieldProps<Values>, 'control'>) => {
  const { t } = useTranslation('accounts');

  return (
    <>
      <FormTextField
        control={control}
        name={'schoolCode' as Path<Values>}
        label={t('schoolCode')}
        icon={School}
        {...CODE_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name={'studentCode' as Path<Values>}
        label={t('studentCode')}
        {...STUDENT_CODE_INPUT_PROPS}
      />
    </>
  );
};
