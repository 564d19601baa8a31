import { differenceInCalendarDays, format, parseISO } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { th } from 'date-fns/locale/th';
import { fromZonedTime, toZonedTime } from 'date-fns-tz';

/** An ISO timestamp, a `yyyy-MM-dd` calendar date, a `Date`, or epoch milliseconds. */
export type DateInput = string | number | Date;

const BUDDHIST_YEAR_OFFSET = 543;
// Within about a term of today, a day and a month are unambiguous.
const MAX_DAY_OFFSET_WITHOUT_YEAR = 150;
const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;

interface DateFormatterOptions {
  language: string;
  timeZone: string;
  dayNames: { yesterday: string; today: string; tomorrow: string };
}

export const createDateFormatter = ({ language, timeZone, dayNames }: DateFormatterOptions) => {
  const isThai = language === 'th';

  /** Returns a `Date` whose local fields show the wall clock in `timeZone`. */
  const toWallClock = (input: DateInput) =>
    typeof input === 'string' && CALENDAR_DATE.test(input)
      ? parseISO(input)
      : toZonedTime(new Date(input), timeZone);

  const formatPattern = (input: DateInput, pattern: string) =>
    format(toWallClock(input), pattern, { locale: isThai ? th : enGB });

  const formatYear = (input: DateInput) =>
    String(toWallClock(input).getFullYear() + (isThai ? BUDDHIST_YEAR_OFFSET : 0));

  const formatDate = (input: DateInput) => `${formatPattern(input, 'd MMM')} ${formatYear(input)}`;

  const formatTime = (input: DateInput) => formatPattern(input, 'HH:mm');

  const getDayOffset = (input: DateInput) =>
    differenceInCalendarDays(toWallClock(input), toWallClock(Date.now()));

  const formatDay = (input: DateInput) =>
    [dayNames.yesterday, dayNames.today, dayNames.tomorrow][getDayOffset(input) + 1] ??
    formatDate(input);

  /** For rows that also hold a badge: leaves out the year of a date that is near today. */
  const formatShortDay = (input: DateInput) => {
    const dayCount = Math.abs(getDayOffset(input));
    const hasDayName = dayCount <= 1;
    return hasDayName || dayCount > MAX_DAY_OFFSET_WITHOUT_YEAR
      ? formatDay(input)
      : formatPattern(input, 'd MMM');
  };

  return {
    formatPattern,
    formatYear,
    formatDate,
    formatTime,
    formatDay,
    formatShortDay,
    getDayOffset,
    formatDayAndTime: (input: DateInput) => `${formatDay(input)} ${formatTime(input)}`,
    formatShortDayAndTime: (input: DateInput) => `${formatShortDay(input)} ${formatTime(input)}`,
    toCalendarDate: (input: DateInput) => formatPattern(input, 'yyyy-MM-dd'),
    toInstant: (calendarDate: string, time: string) =>
      fromZonedTime(`${calendarDate}T${time}`, timeZone).toISOString(),
  };
};

export type DateFormatter = ReturnType<typeof createDateFormatter>;
