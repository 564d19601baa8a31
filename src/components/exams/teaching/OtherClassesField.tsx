import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, Column, Field, PickerButton, Sheet } from '@/components/ui';
import { useClassListQuery } from '@/hooks/classes/useClassQueries';
import type { ClassSummary } from '@/services/api/generated/types.gen';
import { toggleItem } from '@/utils/collections';

interface OtherClassesFieldProps {
  classId: string;
  value: string[];
  onChange: (classIds: string[]) => void;
}

/** The teacher's other classes that sit the same exam. Draws nothing when there is none. */
export const OtherClassesField = ({ classId, value, onChange }: OtherClassesFieldProps) => {
  const { t } = useTranslation(['exams', 'common']);
  const query = useClassListQuery();
  const [isOpen, setIsOpen] = useState(false);
  const otherClasses = query.items.filter(({ id }) => id !== classId);
  if (otherClasses.length === 0) return null;

  const describeClass = ({ name, level, roomNumber }: ClassSummary) =>
    `${name} ${t(`common:levels.${level}`)}${roomNumber ? `/${roomNumber}` : ''}`;
  const chosenNames = otherClasses.filter(({ id }) => value.includes(id)).map(describeClass);

  return (
    <Field label={t('form.otherClasses')}>
      <PickerButton
        label={t('form.otherClasses')}
        placeholder={t('form.thisClassOnly')}
        valueText={chosenNames.join(', ') || undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('form.otherClasses')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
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
