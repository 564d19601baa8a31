import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useAdapters } from '@/hooks/app/useServices';

import { Button } from './Button';
import { Field, type PickerFieldProps } from './Field';
import { FieldAction } from './FieldAction';
import { PickerButton } from './SelectField';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import type { FormFieldProps } from './TextField';

interface WallClockInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `yyyy-MM-dd` or `HH:mm`. */
  value: string | null;
  /** Where the picker starts while `value` is null. The default is now. */
  getInitialValue?: () => string;
  onChange: (value: string) => void;
  isInvalid?: boolean;
}

/** A calendar date or a time of day, without a time zone. Wrap it in `Field` for a label. */
export const WallClockInput = ({
  mode,
  label,
  value,
  getInitialValue,
  onChange,
  isInvalid,
}: WallClockInputProps) => {
  const { t, i18n } = useTranslation();
  const { Picker, presentation } = useAdapters().dateTimePicker;
  const formatter = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const [pickedValue, setPickedValue] = useState('');

  const openPicker = () => {
    const formatNow = mode === 'date' ? formatter.toCalendarDate : formatter.formatTime;
    setPickedValue(value ?? getInitialValue?.() ?? formatNow(Date.now()));
    setIsOpen(true);
  };
  const closePicker = () => setIsOpen(false);
  const confirmValue = (confirmedValue: string) => {
    closePicker();
    onChange(confirmedValue);
  };
  const pickerProps = { mode, label, value: pickedValue, language: i18n.language };

  return (
    <>
      <PickerButton
        label={label}
        valueText={(value && mode === 'date' ? formatter.formatDate(value) : value) ?? undefined}
        placeholder={t(mode)}
        icon={mode === 'date' ? Calendar : Clock}
        isInvalid={isInvalid}
        onPress={openPicker}
      />
      {presentation === 'dialog' ? (
        isOpen && <Picker {...pickerProps} onChange={confirmValue} onCancel={closePicker} />
      ) : (
        <Sheet title={label} isOpen={isOpen} onClose={closePicker}>
          <Picker {...pickerProps} onChange={setPickedValue} onCancel={closePicker} />
          <Button label={t('done')} onPress={() => confirmValue(pickedValue)} />
        </Sheet>
      )}
    </>
  );
};

interface DateTimeFieldProps extends PickerFieldProps {
  /** An ISO timestamp. It is shown and picked in the organisation's time zone. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** The time that goes with the first picked date, and at which the time picker starts. */
  defaultTime?: string;
  /** Replaces `defaultTime` when the date is today and `defaultTime` has passed. */
  fallbackTime?: string;
  isClearable?: boolean;
}

export const DateTimeField = (props: DateTimeFieldProps) => {
  const {
    value,
    onChange,
    defaultTime = '23:59',
    fallbackTime,
    isClearable,
    ...fieldProps
  } = props;
  const { t } = useTranslation();
  const { toCalendarDate, formatTime, toInstant } = useDateFormatter();
  const date = value && toCalendarDate(value);
  const time = value && formatTime(value);

  const getDefaultTime = (calendarDate: string | null) => {
    const now = Date.now();
    const isToday = !calendarDate || calendarDate === toCalendarDate(now);
    return fallbackTime && isToday && formatTime(now) >= defaultTime ? fallbackTime : defaultTime;
  };

  const clearAction = isClearable && !!value && (
    <FieldAction label={t('clear')} onPress={() => onChange(null)} />
  );

  return (
    <Field {...fieldProps} labelAction={clearAction}>
      <Row gap="sm" wrap>
        <View style={styles.date}>
          <WallClockInput
            mode="date"
            label={`${props.label} (${t('date')})`}
            value={date}
            isInvalid={!!props.error}
            onChange={newDate => onChange(toInstant(newDate, time ?? getDefaultTime(newDate)))}
          />
        </View>
        <View style={styles.time}>
          <WallClockInput
            mode="time"
            label={`${props.label} (${t('time')})`}
            value={time}
            getInitialValue={() => getDefaultTime(date)}
            isInvalid={!!props.error}
            onChange={newTime => onChange(toInstant(date ?? toCalendarDate(Date.now()), newTime))}
          />
        </View>
      </Row>
    </Field>
  );
};

export const FormDateTimeField = <Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values> & Omit<DateTimeFieldProps, 'value' | 'onChange'>) => {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <DateTimeField
      {...props}
      focusRef={ref}
      value={value ?? null}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
};

// Sized by their text, so that with large text the time moves below the date.
const styles = StyleSheet.create({ date: { flexGrow: 4 }, time: { flexGrow: 3 } });
