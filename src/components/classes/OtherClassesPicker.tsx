import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, Column, Field, PickerButton, Sheet } from '@/components/ui';
import { useClassListQuery } from '@/hooks/classes/useClassQueries';
import type { ClassSummary } from '@/services/api/generated/types.gen';
import { toggleItem } from '@/utils/collections';

interface OtherClassesPickerProps {
  label: string;
  classId: string;
  value: string[];
  onChange: (classIds: string[]) => void;
}

/** Chooses among the teacher's classes other than `classId`. Draws nothing when there is none. */
export const OtherClassesPicker = ({
  label,
  classId,
  value,
  onChange,
}: OtherClassesPickerProps) => {
  const { t } = useTranslation(['classes', 'common']);
  const query = useClassListQuery();
  const [isOpen, setIsOpen] = useState(false);
  const otherClasses = query.items.filter(({ id }) => id !== classId);
  if (otherClasses.length === 0) return null;

  const describeClass = ({ name, level, roomNumber }: ClassSummary) =>
    `${name} ${t(`common:levels.${level}`)}${roomNumber ? `/${roomNumber}` : ''}`;
  const chosenNames = otherClasses.filter(({ id }) => value.includes(id)).map(describeClass);

  return (
    <Field label={label}>
      <PickerButton
        label={label}
        placeholder={t('thisClassOnly')}
        valueText={chosenNames.join(', ') || undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Column gap="none">
          {otherClasses.map(schoolClass => (
            <ChoiceRow
              key={schoolClass.id}
              role="checkbox"
              title={describeClass(schoolClass)}
              isChecked={value.includes(schoolClass.id)}
              onPress={() => onChange(toggleItem(value, schoolClass.id))}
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
        <Button variant="solid" label={t('common:done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </Field>
  );
};
