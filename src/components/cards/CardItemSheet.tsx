import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Field, FormTextField, Row, Sheet, Tabs, WallClockInput } from '@/components/ui';
import { useWeekdays } from '@/hooks/cards/useWeekdays';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { CardItemSave, CardKind } from '@/services/api/generated/types.gen';
import { zCardItemSave } from '@/services/api/generated/zod.gen';
import { fromTrimmedText } from '@/utils/validation';

const formSchema = zCardItemSave.extend({ text: fromTrimmedText(zCardItemSave.shape.text) });

interface CardItemSheetProps {
  kind: CardKind;
  item: CardItemSave;
  isBusy: boolean;
  onSave: (item: CardItemSave) => void;
  /** Absent for a new item. */
  onDelete?: () => void;
  onClose: () => void;
}

/** Mount it for one item at a time. */
export const CardItemSheet = ({
  kind,
  item,
  isBusy,
  onSave,
  onDelete,
  onClose,
}: CardItemSheetProps) => {
  const { t } = useTranslation(['cards', 'common']);
  const { weekdays } = useWeekdays();
  const { form } = useValidatedForm(formSchema, item);
  const { control } = form;
  const { field: at } = useController({ control, name: 'at' });
  const { field: weekday } = useController({ control, name: 'weekday' });
  const mode = kind === 'timetable' ? 'time' : 'date';

  return (
    <Sheet
      title={t(onDelete ? 'editItem' : 'addItem')}
      isOpen
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField control={control} name="text" label={t(`itemLabels.${kind}`)} />
      {kind === 'timetable' && (
        <Field label={t('weekday')}>
          <Tabs
            variant="segmented"
            options={weekdays.map(({ value, shortLabel }) => ({ value, label: shortLabel }))}
            value={weekday.value}
            onChange={weekday.onChange}
          />
        </Field>
      )}
      {kind !== 'checklist' && (
        <Field label={t(`common:${mode}`)}>
          <WallClockInput
            mode={mode}
            label={t(`common:${mode}`)}
            value={at.value ?? null}
            onChange={at.onChange}
          />
          {kind === 'followup' && !!at.value && (
            <Button
              variant="link"
              isCompact
              label={t('common:clear')}
              onPress={() => at.onChange(null)}
            />
          )}
        </Field>
      )}
      <Row>
        {onDelete && <Button variant="danger" label={t('common:delete')} onPress={onDelete} />}
        <Button
          fill
          label={t('common:save')}
          isBusy={isBusy}
          onPress={form.handleSubmit(values => onSave(values))}
        />
      </Row>
    </Sheet>
  );
};
