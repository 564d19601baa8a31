import Lock from 'lucide-react-native/icons/lock';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  FormDateTimeField,
  FormTextField,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  SelectField,
  SwitchRow,
} from '@/components/ui';
import type { ExamSettingsForm } from '@/hooks/exams/useExamSettingsForm';
import type { ClassExamDetail } from '@/services/api/generated/types.gen';
import { zExamReleaseRule } from '@/services/api/generated/zod.gen';
import { joinDetails, parseTypedNumber } from '@/utils/text';

import { GradePartField } from './GradePartField';

const SHUFFLE_FIELDS = ['shufflesQuestions', 'shufflesChoices'] as const;

const ShuffleFields = ({ control }: Pick<ExamSettingsForm, 'control'>) => {
  const { t } = useTranslation('exams');

  return (
    <RowGroup>
      {SHUFFLE_FIELDS.map(name => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <SwitchRow
              title={t(`form.${name}`)}
              subtitle={t(`form.${name}Hint`)}
              value={!!field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </RowGroup>
  );
};

const FixedSettingsRow = ({ exam }: { exam: ClassExamDetail }) => {
  const { t } = useTranslation('exams');

  return (
    <RowGroup>
      <ListRow
        title={joinDetails(
          t('minutes', { count: exam.durationMinutes }),
          ...SHUFFLE_FIELDS.map(name => exam[name] && t(`form.${name}`))
        )}
        subtitle={t('errors.exam_already_started')}
        leading={<IconTile icon={Lock} tone="gray" size={40} />}
      />
    </RowGroup>
  );
};

interface ExamSettingsFieldsProps {
  form: ExamSettingsForm;
  /** The stored exam, once a student has started. Its duration and shuffling are read-only. */
  startedExam?: ClassExamDetail;
}

export const ExamSettingsFields = ({ form, startedExam }: ExamSettingsFieldsProps) => {
  const { control } = form;
  const { t } = useTranslation('exams');
  const closesAt = useWatch({ control, name: 'closesAt' });
  const [chosenRule, attemptLimit] = useWatch({ control, name: ['releaseRule', 'attemptLimit'] });
  const releaseRule = !closesAt && chosenRule === 'afterClose' ? 'onFinish' : chosenRule;
  const showsKeyEarly = releaseRule === 'onFinish' && parseTypedNumber(attemptLimit) > 1;
  const releaseOptions = zExamReleaseRule.options
    .filter(rule => closesAt || rule !== 'afterClose')
    .map(value => ({ value, label: t(`form.releaseRules.${value}`) }));

  const renderNumberField = (name: 'durationMinutes' | 'attemptLimit') => (
    <Column fill>
      <FormTextField
        control={control}
        name={name}
        label={t(`form.${name}`)}
        keyboardType="number-pad"
      />
    </Column>
  );

  return (
    <>
      <Card>
        <FormTextField control={control} name="title" label={t('form.title')} />
        <GradePartField control={control} />
        <FormTextField control={control} name="unit" label={t('form.unit')} />
        <FormTextField
          control={control}
          name="instructions"
          label={t('form.instructions')}
          multiline
        />
      </Card>
      <SectionHeader title={t('form.timing')} />
      <Card>
        <FormDateTimeField
          control={control}
          name="opensAt"
          label={t('form.opensAt')}
          hint={t('form.opensAtHint')}
          defaultTime="08:30"
          isClearable
        />
        <FormDateTimeField
          control={control}
          name="closesAt"
          label={t('form.closesAt')}
          hint={t('form.closesAtHint')}
          isClearable
        />
        <Row align="flex-start">
          {!startedExam && renderNumberField('durationMinutes')}
          {renderNumberField('attemptLimit')}
        </Row>
      </Card>
      {startedExam ? <FixedSettingsRow exam={startedExam} /> : <ShuffleFields control={control} />}
      <SectionHeader title={t('form.results')} />
      <Card>
        <Controller
          control={control}
          name="releaseRule"
          render={({ field }) => (
            <SelectField
              label={t('form.releaseRule')}
              options={releaseOptions}
              value={releaseRule}
              hint={showsKeyEarly ? t('form.keyBetweenAttempts') : undefined}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </>
  );
};
