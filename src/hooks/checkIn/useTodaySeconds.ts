import { differenceInHours, differenceInSeconds, isBefore, max } from 'date-fns';
import { useEffect, useState } from 'react';

import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { CheckInState } from '@/services/api/generated/types.gen';

const TICK_INTERVAL_MS = 10_000;
// The server auto-closes a session after this time without a position.
const SESSION_TIMEOUT_HOURS = 12;

/**
 * The server's total for today, plus the time since `fetchedAt` while a session is open here.
 * Time before the organisation's last midnight is left out.
 */
export const useTodaySeconds = ({ todaySeconds, openSession }: CheckInState, fetchedAt: number) => {
  const { toCalendarDate, toInstant } = useDateFormatter();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const midnight = toInstant(toCalendarDate(now), '00:00');
  const fetchedSeconds = isBefore(fetchedAt, midnight) ? 0 : todaySeconds;
  const isOpenHere = !!openSession && !openSession.otherOrganisationName;
  if (!isOpenHere || differenceInHours(now, fetchedAt) >= SESSION_TIMEOUT_HOURS)
    return fetchedSeconds;
  return fetchedSeconds + Math.max(0, differenceInSeconds(now, max([fetchedAt, midnight])));
};
