import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import {
  Button,
  ChoiceRow,
  Column,
  Field,
  IconTile,
  PickerButton,
  QueryFallback,
  Sheet,
  Text,
  type FieldProps,
} from '@/components/ui';
import { useClassListQuery } from '@/hooks/classes/useClassQueries';
import { formatClassName } from '@/utils/classNames';
import { toggleItem } from '@/utils/collections';

interface ClassPickerProps extends FieldProps {
  /** The form's own class. It is not offered, and the picker is hidden when it is the only one. */
  currentClassId?: string;
  value: string[];
  onChange: (classIds: string[]) => void;
}

/** Chooses any number of the teacher's classes. */
export const ClassPicker = (props: ClassPickerProps) => {
  const { currentClassId, value, onChange, ...fieldProps } = props;
  const { t } = useTranslation(['classes', 'common']);
  const query = useClassListQuery();
  const [isOpen, setIsOpen] = useState(false);
  const classes = query.items.filter(({ id }) => id !== currentClassId);
  if (currentClassId && classes.length === 0) return null;

  const chosenNames = classes.filter(({ id }) => value.includes(id)).map(formatClassName);
  const closeSheet = () => setIsOpen(false);

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={props.label}
        placeholder={currentClassId && t('thisClassOnly')}
        valueText={chosenNames.join(', ') || undefined}
        isInvalid={!!props.error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={props.label} isOpen={isOpen} onClose={closeSheet}>
        {!query.data && <QueryFallback query={query} />}
        {query.data && classes.length === 0 && (
          <Text color="mutedText">{t('noClassToChoose')}</Text>
        )}
        <Column gap="none">
          {classes.map(schoolClass => (
            <ChoiceRow
              key={schoolClass.id}
              role="checkbox"
              title={formatClassName(schoolClass)}
              leading={<IconTile {...LEARNING_AREA_STYLES[schoolClass.learningArea]} size={36} />}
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
        <Button variant="solid" label={t('common:done')} onPress={closeSheet} />
      </Sheet>
    </Field>
  );
};
