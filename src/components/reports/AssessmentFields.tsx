import { useTranslation } from 'react-i18next';

import { Card, Divider, SectionHeader, TextField, type Option } from '@/components/ui';
import type { AssessmentValues } from '@/services/api/generated/types.gen';
import { zLearnerActivity, zRatingTopic } from '@/services/api/generated/zod.gen';
import {
  getActivityResultName,
  getRatingName,
  isCharacteristic,
  RATINGS,
} from '@/utils/assessments';

import { RatingPicker } from './RatingPicker';

const MAX_COMMENT_LENGTH = 2_000;

interface RatingGroupProps<Name extends string, Value> {
  names: Name[];
  getLabel: (name: Name) => string;
  options: Option<Value>[];
  values: Partial<Record<Name, Value>>;
  onChange: (values: Partial<Record<Name, Value>>) => void;
}

/** A picker for each of `names`, below one that sets them all. */
const RatingGroup = <Name extends string, Value>(props: RatingGroupProps<Name, Value>) => {
  const { names, getLabel, options, values, onChange } = props;
  const { t } = useTranslation('reports');
  const sharedOption = options.find(({ value }) => names.every(name => values[name] === value));

  const setValues = (changedNames: Name[], value: Value | undefined) =>
    onChange({ ...values, ...Object.fromEntries(changedNames.map(name => [name, value])) });

  return (
    <Card>
      {names.length > 1 && (
        <>
          <RatingPicker
            isEmphasised
            label={t('assessment.everyItem')}
            options={options}
            value={sharedOption?.value}
            onChange={value => setValues(names, value)}
          />
          <Divider />
        </>
      )}
      {names.map(name => (
        <RatingPicker
          key={name}
          isEmphasised={names.length === 1}
          label={getLabel(name)}
          options={options}
          value={values[name]}
          onChange={value => setValues([name], value)}
        />
      ))}
    </Card>
  );
};

interface AssessmentFieldsProps {
  values: AssessmentValues;
  onChange: (values: AssessmentValues) => void;
}

export const AssessmentFields = ({ values, onChange }: AssessmentFieldsProps) => {
  const { t } = useTranslation('reports');

  const renderRatings = (topics: typeof zRatingTopic.options) => (
    <RatingGroup
      names={topics}
      getLabel={topic => t(`assessment.topics.${topic}`)}
      options={RATINGS.map(value => ({
        value,
        label: t(`assessment.ratings.${getRatingName(value)}`),
      }))}
      values={values.ratings}
      onChange={ratings => onChange({ ...values, ratings })}
    />
  );

  return (
    <>
      {renderRatings(['literacy'])}
      <SectionHeader title={t('assessment.characteristics')} />
      {renderRatings(zRatingTopic.options.filter(isCharacteristic))}
      <SectionHeader title={t('assessment.activities')} />
      <RatingGroup
        names={zLearnerActivity.options}
        getLabel={activity => t(`assessment.activityNames.${activity}`)}
        options={[true, false].map(value => ({
          value,
          label: t(`assessment.ratings.${getActivityResultName(value)}`),
        }))}
        values={values.activities}
        onChange={activities => onChange({ ...values, activities })}
      />
      <Card>
        <TextField
          label={t('assessment.comment')}
          value={values.comment}
          onChangeText={comment => onChange({ ...values, comment })}
          maxLength={MAX_COMMENT_LENGTH}
          multiline
        />
      </Card>
    </>
  );
};
