import { useEffect, useState } from 'react';

import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { CheckInState } from '@/services/api/generated/types.gen';

const TICK_INTERVAL_MS = 10_000;

/** The server's total for today, plus the time since `fetchedAt` while a session is open here. */
export const useTodaySeconds = (state: CheckInState, fetchedAt: number) => {
  const { toCalendarDate } = useDateFormatter();
  const [now, setNow] = useState(Date.now);
  const isCounting = !!state.openSession && !state.openSession.otherOrganisationName;

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const isFromEarlierDay = toCalendarDate(fetchedAt) < toCalendarDate(now);
  if (isFromEarlierDay) return 0;
  return state.todaySeconds + (isCounting ? Math.max(0, now - fetchedAt) / 1000 : 0);
};
