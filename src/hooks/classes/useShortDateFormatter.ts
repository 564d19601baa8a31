import { useDateFormatter } from '@/hooks/app/useDateFormatter';

// Within about a term of today, a day and a month are unambiguous.
const MAX_DAY_OFFSET_WITHOUT_YEAR = 150;

/** For rows that also hold a badge: leaves out the year of a date that is near today. */
export const useShortDateFormatter = () => {
  const { formatDay, formatPattern, formatTime, getDayOffset } = useDateFormatter();

  const formatShortDay = (at: string) => {
    const dayCount = Math.abs(getDayOffset(at));
    const hasDayName = dayCount <= 1;
    return hasDayName || dayCount > MAX_DAY_OFFSET_WITHOUT_YEAR
      ? formatDay(at)
      : formatPattern(at, 'd MMM');
  };

  return {
    formatShortDay,
    formatShortDayAndTime: (at: string) => `${formatShortDay(at)} ${formatTime(at)}`,
  };
};
