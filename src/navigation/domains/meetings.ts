import { MeetingOverlay } from '@/components/meetings/MeetingOverlay';
import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { MeetingRouteParams } from '@/routes/meetings';
import { EditMeetingScreen } from '@/screens/meetings/EditMeetingScreen';
import { MeetingListScreen } from '@/screens/meetings/MeetingListScreen';
import { MeetingScreen } from '@/screens/meetings/MeetingScreen';
import { NewMeetingScreen } from '@/screens/meetings/NewMeetingScreen';

export const meetingNavigation: DomainNavigation<MeetingRouteParams> = {
  screens: {
    MeetingList: { getComponent: () => MeetingListScreen, path: 'meetings' },
    NewMeeting: { getComponent: () => NewMeetingScreen, options: MODAL_OPTIONS },
    EditMeeting: { getComponent: () => EditMeetingScreen, options: MODAL_OPTIONS },
    Meeting: {
      getComponent: () => MeetingScreen,
      path: 'meetings/:meetingId',
      options: MODAL_OPTIONS,
    },
  },
  Overlay: MeetingOverlay,
};
