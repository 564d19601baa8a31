import type { DomainNavigation } from '@/navigation/definitions';
import type { CheckInRouteParams } from '@/routes/checkIn';

export const checkInNavigation: DomainNavigation<CheckInRouteParams> = { screens: {} };
