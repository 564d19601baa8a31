import DateTimePicker from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '@/adapters/core';
import { usePalette } from '@/theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export const NativeDateTimePicker = (props: DateTimePickerProps) => {
  const { mode, value, language, onChange, onCancel } = props;
  const { isDark } = usePalette();

  return (
    <DateTimePicker
      mode={mode}
      value={parse(value, PATTERNS[mode], new Date())}
      onValueChange={(_event, date) => onChange(format(date, PATTERNS[mode]))}
      onDismiss={onCancel}
      {...Platform.select({
        ios: {
          display: 'spinner' as const,
          locale: language === 'th' ? 'th-TH' : 'en-GB',
          themeVariant: isDark ? ('dark' as const) : ('light' as const),
        },
        android: { is24Hour: true },
      })}
    />
  );
};
