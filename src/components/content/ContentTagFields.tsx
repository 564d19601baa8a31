import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurriculumOptions } from '@/components/curriculum/useCurriculumOptions';
import {
  Card,
  Chip,
  ChipRow,
  Column,
  FormSelectField,
  FormTextField,
  Row,
  SectionHeader,
  SelectField,
} from '@/components/ui';
import type { ContentItemFormControls } from '@/hooks/content/useContentItemForm';
import { useUnitNames } from '@/hooks/content/useWorkspaceQueries';
import type {
  ContentItemDetail,
  ContentUnitName,
  LearningArea,
} from '@/services/api/generated/types.gen';
import { zContentLicence } from '@/services/api/generated/zod.gen';

import { StandardPicker } from './StandardPicker';

interface ContentTagFieldsProps extends Pick<ContentItemFormControls, 'form'> {
  item: ContentItemDetail | undefined;
}

export const ContentTagFields = ({ form, item }: ContentTagFieldsProps) => {
  const { t } = useTranslation(['content', 'common']);
  const { control } = form;
  const { levelOptions, learningAreaOptions } = useCurriculumOptions();
  const [level, learningArea, subject, unit] = useWatch({
    control,
    name: ['level', 'learningArea', 'subject', 'unit'],
  });
  const knownUnits = useUnitNames(item, level, learningArea).filter(name => name.unit);

  const suggestSubject = (area: LearningArea) => {
    const isTypedByUser = subject && !learningAreaOptions.some(({ label }) => label === subject);
    if (isTypedByUser) return;
    form.setValue('subject', t(`common:learningAreas.${area}`), { shouldValidate: true });
  };
  const chooseUnit = (name: ContentUnitName) => {
    form.setValue('subject', name.subject, { shouldValidate: true });
    form.setValue('unit', name.unit);
  };

  return (
    <>
      <SectionHeader title={t('editor.tags')} />
      <Card>
        <Row align="flex-start">
          <Column style={{ flex: 2 }}>
            <FormSelectField
              control={control}
              name="level"
              label={t('common:level')}
              options={levelOptions}
            />
          </Column>
          <Column style={{ flex: 3 }}>
            <Controller
              control={control}
              name="learningArea"
              render={({ field, fieldState }) => (
                <SelectField
                  label={t('common:learningArea')}
                  options={learningAreaOptions}
                  focusRef={field.ref}
                  value={field.value}
                  onChange={area => {
                    field.onChange(area);
                    suggestSubject(area);
                  }}
                  error={fieldState.error?.message}
                />
              )}
            />
          </Column>
        </Row>
        <FormTextField control={control} name="subject" label={t('subject')} />
        <FormTextField
          control={control}
          name="unit"
          label={t('unit')}
          hint={t('editor.unitHint')}
        />
        {knownUnits.length > 0 && (
          <Column style={{ marginHorizontal: 2 }}>
            <ChipRow>
              {knownUnits.map(name => (
                <Chip
                  key={`${name.subject}/${name.unit}`}
                  label={name.unit}
                  isSelected={name.subject === subject && name.unit === unit}
                  onPress={() => chooseUnit(name)}
                />
              ))}
            </ChipRow>
          </Column>
        )}
        <Controller
          control={control}
          name="standardCodes"
          render={({ field, fieldState }) => (
            <StandardPicker
              learningArea={learningArea}
              value={field.value ?? []}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <FormTextField
          control={control}
          name="indicator"
          label={t('indicator')}
          hint={t('editor.indicatorHint')}
        />
      </Card>
      <SectionHeader title={t('editor.credits')} />
      <Card>
        <FormTextField
          control={control}
          name="source"
          label={t('source')}
          hint={t('editor.sourceHint')}
        />
        <FormSelectField
          control={control}
          name="licence"
          label={t('licence')}
          options={zContentLicence.options.map(value => ({ value, label: t(`licences.${value}`) }))}
        />
      </Card>
    </>
  );
};
