import { addDays, format, parseISO } from 'date-fns';

import type { DateFormatter } from './dates';

/** `H:mm`, rounded down to the minute. */
export const formatHours = (seconds: number) => {
  const minutes = Math.floor(Math.max(0, seconds) / 60);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
};

export const sumSeconds = (seconds: number[]) => seconds.reduce((total, value) => total + value, 0);

export const addCalendarDays = (calendarDate: string, dayCount: number) =>
  format(addDays(parseISO(calendarDate), dayCount), 'yyyy-MM-dd');

export const isMonth = (days: string[]) => days.length > 7;

export const getDayBounds = (days: string[]) => ({
  firstDay: days[0] ?? '',
  lastDay: days[days.length - 1] ?? '',
});

/** Names a week by its first and last day, and a month by its name. */
export const formatPeriod = (formatter: DateFormatter, days: string[]) => {
  const { firstDay, lastDay } = getDayBounds(days);
  return isMonth(days)
    ? `${formatter.formatPattern(firstDay, 'LLLL')} ${formatter.formatYear(firstDay)}`
    : `${formatter.formatPattern(firstDay, 'd MMM')} – ${formatter.formatDate(lastDay)}`;
};

/** "Mon" in English and "จ." in Thai. */
export const formatWeekday = (formatter: DateFormatter, calendarDate: string) =>
  formatter.formatPattern(calendarDate, 'EEE');
