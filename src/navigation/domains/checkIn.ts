import type { DomainNavigation } from '@/navigation/definitions';
import type { CheckInRouteParams } from '@/routes/checkIn';
import { CheckInHistoryScreen } from '@/screens/checkIn/CheckInHistoryScreen';
import { CheckInScreen } from '@/screens/checkIn/CheckInScreen';
import { CheckInSessionScreen } from '@/screens/checkIn/CheckInSessionScreen';
import { CheckInZoneScreen } from '@/screens/checkIn/CheckInZoneScreen';
import { WorkHoursScreen } from '@/screens/checkIn/WorkHoursScreen';

export const checkInNavigation: DomainNavigation<CheckInRouteParams> = {
  screens: {
    CheckIn: { getComponent: () => CheckInScreen, path: 'check-in' },
    CheckInHistory: { getComponent: () => CheckInHistoryScreen, path: 'check-in/history' },
    CheckInSession: {
      getComponent: () => CheckInSessionScreen,
      path: 'check-in/sessions/:sessionId',
    },
    CheckInZone: { getComponent: () => CheckInZoneScreen, path: 'check-in/zone' },
    WorkHours: { getComponent: () => WorkHoursScreen, path: 'attendance' },
  },
};
