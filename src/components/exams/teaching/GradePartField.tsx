import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { resolveGradePart, type ExamSettingsForm } from '@/hooks/exams/useExamSettingsForm';
import { zGradePart } from '@/services/api/generated/zod.gen';

export const GradePartField = ({ control }: Pick<ExamSettingsForm, 'control'>) => {
  const { t } = useTranslation(['exams', 'common']);
  const title = useWatch({ control, name: 'title' });
  const { field } = useController({ control, name: 'gradePart' });
  const gradePart = resolveGradePart(title, field.value);
  const titleHint = field.value === undefined ? t('form.gradePartFromTitle') : undefined;

  return (
    <SelectField
      label={t('form.gradePart')}
      hint={gradePart ? titleHint : t('form.gradePartByDateHint')}
      options={[
        { value: null, label: t('form.gradePartByDate') },
        ...zGradePart.options.map(value => ({ value, label: t(`common:gradeParts.${value}`) })),
      ]}
      value={gradePart}
      onChange={field.onChange}
    />
  );
};
