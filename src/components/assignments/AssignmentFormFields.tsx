import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChoiceRow, Column, Field, FormTextField, Row } from '@/components/ui';
import type { AssignmentForm } from '@/hooks/assignments/useAssignmentForm';
import { useClassListQuery, useClassUnitsQuery } from '@/hooks/classes/useClassQueries';
import type { AssignmentCopy } from '@/services/api/generated/types.gen';
import { toggleItem } from '@/utils/collections';
import { formatLevelAndRoom } from '@/utils/grades';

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

/** The classes that already have a copy of a posted assignment. */
export const CopiesField = ({
  form: { control },
  copies,
}: {
  form: AssignmentForm;
  copies: AssignmentCopy[];
}) => {
  const { t } = useTranslation('assignments');
  const { field } = useController({ control, name: 'otherClassIds' });

  return (
    <Field label={t('form.copies')} hint={t('form.copiesHint')}>
      <Column gap="none">
        {copies.map(({ classId, className }) => (
          <ChoiceRow
            key={classId}
            role="checkbox"
            title={className}
            isChecked={field.value.includes(classId)}
            onPress={() => field.onChange(toggleItem(field.value, classId))}
          />
        ))}
      </Column>
    </Field>
  );
};

export const OtherClassesField = ({ form: { control }, classId }: AssignmentFieldProps) => {
  const { t } = useTranslation(['assignments', 'common']);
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
            title={`${schoolClass.name} · ${formatLevelAndRoom(schoolClass)}`}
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
