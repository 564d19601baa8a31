import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '@/adapters/core';
import { usePalette } from '@/theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The library's Android component resets the dialog's selection whenever a callback prop changes. */
export const AndroidPickerDialog = ({ mode, value, onChange, onCancel }: DateTimePickerProps) => {
  const handleChange = useEffectEvent(onChange);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parse(value, PATTERNS[mode], new Date()),
      is24Hour: true,
      onValueChange: (_event, date) => handleChange(format(date, PATTERNS[mode])),
      onDismiss: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);

  return null;
};

export const IosPickerWheel = ({ mode, value, language, onChange }: DateTimePickerProps) => (
  <DateTimePicker
    mode={mode}
    value={parse(value, PATTERNS[mode], new Date())}
    onValueChange={(_event, date) => onChange(format(date, PATTERNS[mode]))}
    display="spinner"
    locale={language === 'th' ? 'th-TH' : 'en-GB'}
    themeVariant={usePalette().isDark ? 'dark' : 'light'}
  />
);
