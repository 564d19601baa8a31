import { useState } from 'react';

import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { addCalendarDays, formatWeekday } from '@/utils/workHours';

const REFERENCE_MONDAY = '2024-01-01';

/** ISO weekdays, where 1 is Monday, with their names. */
export const useWeekdays = () => {
  const formatter = useDateFormatter();
  const [now] = useState(Date.now);
  const weekdays = Array.from({ length: 7 }, (_, index) => {
    const day = addCalendarDays(REFERENCE_MONDAY, index);
    return {
      value: index + 1,
      label: formatWeekday(formatter, day),
      shortLabel: formatter.formatPattern(day, 'EEEEEE'),
      name: formatter.formatPattern(day, 'EEEE'),
    };
  });
  return { weekdays, currentWeekday: Number(formatter.formatPattern(now, 'i')) };
};
