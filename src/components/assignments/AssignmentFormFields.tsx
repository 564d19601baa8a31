import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useClassLevelFormatter } from '@/components/classes/useClassLevelFormatter';
import { Button, Chip, ChoiceRow, Column, Field, FormTextField, Row } from '@/components/ui';
import type { AssignmentForm } from '@/hooks/assignments/useAssignmentForm';
import { useClassListQuery, useClassUnitsQuery } from '@/hooks/classes/useClassQueries';
import { toggleItem } from '@/utils/collections';

const SUGGESTED_UNIT_COUNT = 4;

interface AssignmentFieldProps {
  form: AssignmentForm;
  classId: string;
}

export const UnitField = ({ form: { control }, classId }: AssignmentFieldProps) => {
  const { t } = useTranslation('assignments');
  const { field } = useController({ control, name: 'unit' });
  const typedUnit = field.value ?? '';
  const units = useClassUnitsQuery(classId).data ?? [];
  const suggestions = units
    .filter(unit => unit !== typedUnit && unit.includes(typedUnit))
    .slice(0, SUGGESTED_UNIT_COUNT);

  return (
    <>
      <FormTextField
        control={control}
        name="unit"
        label={t('form.unit')}
        placeholder={t('form.unitPlaceholder')}
      />
      {suggestions.length > 0 && (
        <Row gap="sm" wrap>
          {suggestions.map(unit => (
            <Chip key={unit} label={unit} onPress={() => field.onChange(unit)} />
          ))}
        </Row>
      )}
    </>
  );
};

export const OtherClassesField = ({ form: { control }, classId }: AssignmentFieldProps) => {
  const { t } = useTranslation(['assignments', 'common']);
  const formatClassLevel = useClassLevelFormatter();
  const { field, fieldState } = useController({ control, name: 'otherClassIds' });
  const query = useClassListQuery();
  const otherClasses = query.items.filter(schoolClass => schoolClass.id !== classId);
  if (otherClasses.length === 0) return null;

  return (
    <Field label={t('form.otherClasses')} error={fieldState.error?.message}>
      <Column gap="none">
        {otherClasses.map(schoolClass => (
          <ChoiceRow
            key={schoolClass.id}
            role="checkbox"
            title={`${schoolClass.name} · ${formatClassLevel(schoolClass)}`}
            isChecked={field.value.includes(schoolClass.id)}
            onPress={() => field.onChange(toggleItem(field.value, schoolClass.id))}
          />
        ))}
      </Column>
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('common:more')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Field>
  );
};
