import type { DomainNavigation } from '@/navigation/definitions';
import type { MeetingRouteParams } from '@/routes/meetings';

export const meetingNavigation: DomainNavigation<MeetingRouteParams> = { screens: {} };
