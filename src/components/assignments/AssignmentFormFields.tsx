import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClassPicker } from '@/components/classes/ClassPicker';
import { Chip, ChoiceRow, Column, Field, FormTextField, Row } from '@/components/ui';
import type { AssignmentForm } from '@/hooks/assignments/useAssignmentForm';
import { useClassUnitsQuery } from '@/hooks/classes/useClassQueries';
import type { AssignmentCopy } from '@/services/api/generated/types.gen';
import { formatClassName } from '@/utils/classNames';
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
  const searchText = typedUnit.trim().toLowerCase();
  const units = useClassUnitsQuery(classId).data ?? [];
  const suggestions = units
    .filter(unit => unit !== typedUnit && unit.toLowerCase().includes(searchText))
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
        {copies.map(({ classId, ...copy }) => (
          <ChoiceRow
            key={classId}
            role="checkbox"
            title={formatClassName(copy)}
            isChecked={field.value.includes(classId)}
            onPress={() => field.onChange(toggleItem(field.value, classId))}
          />
        ))}
      </Column>
    </Field>
  );
};

/** Unchecking the class of one of `copies` neither deletes nor unschedules that copy. */
export const OtherClassesField = ({
  form: { control },
  classId,
  copies,
}: AssignmentFieldProps & { copies: AssignmentCopy[] }) => {
  const { t } = useTranslation(['classes', 'assignments']);
  const { field, fieldState } = useController({ control, name: 'otherClassIds' });
  const uncheckedCopies = copies.filter(copy => !field.value.includes(copy.classId));
  const uncheckedCopiesHint = t('assignments:form.uncheckedCopies', {
    count: uncheckedCopies.length,
    classNames: uncheckedCopies.map(formatClassName).join(', '),
  });

  return (
    <ClassPicker
      label={t('otherClasses')}
      hint={uncheckedCopies.length > 0 ? uncheckedCopiesHint : undefined}
      currentClassId={classId}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
};
