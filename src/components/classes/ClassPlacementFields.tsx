import Check from 'lucide-react-native/icons/check';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Field, Row, SelectField } from '@/components/ui';
import type { ClassForm } from '@/hooks/classes/useClassForm';
import { useHomeroomListQuery, useTermListQuery } from '@/hooks/schools/useSchoolQueries';
import { formatLevelAndRoom } from '@/utils/classNames';
import { toggleItem } from '@/utils/collections';

/** The term and the homerooms of a new class. Each shows only when there is something to choose. */
export const ClassPlacementFields = ({ form: { control } }: { form: ClassForm }) => {
  const { t } = useTranslation(['classes', 'common']);
  const level = useWatch({ control, name: 'level' });
  const { field: termField } = useController({ control, name: 'termId' });
  const { field, fieldState } = useController({ control, name: 'homeroomIds' });
  const terms = useTermListQuery().data ?? [];
  const homerooms = useHomeroomListQuery().data?.filter(homeroom => homeroom.level === level) ?? [];

  return (
    <>
      {homerooms.length > 0 && (
        <Field
          label={t('form.homerooms')}
          hint={t('form.homeroomsHint')}
          error={fieldState.error?.message}
        >
          <Row gap="sm" wrap>
            {homerooms.map(homeroom => (
              <Chip
                key={homeroom.id}
                label={formatLevelAndRoom(homeroom)}
                icon={field.value.includes(homeroom.id) ? Check : undefined}
                isSelected={field.value.includes(homeroom.id)}
                onPress={() => field.onChange(toggleItem(field.value, homeroom.id))}
              />
            ))}
          </Row>
        </Field>
      )}
      {terms.length > 1 && (
        <SelectField
          label={t('form.term')}
          options={terms.map(({ id, label }) => ({
            value: id,
            label: t('common:term', { label }),
          }))}
          value={termField.value ?? terms.find(term => term.isCurrent)?.id}
          onChange={termField.onChange}
        />
      )}
    </>
  );
};
