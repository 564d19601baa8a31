import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingNotice } from '@/components/meetings/MeetingNotice';
import { MeetingRoom } from '@/components/meetings/MeetingRoom';
import { PreJoinView } from '@/components/meetings/PreJoinView';
import { QueryScreen } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMeetingQuery } from '@/hooks/meetings/useMeetingQueries';
import { useMeetingSession } from '@/hooks/meetings/useMeetingSession';
import type { ScreenProps } from '@/routes';
import type { MeetingDetail } from '@/services/api/generated/types.gen';
import { useActiveMeeting } from '@/store/activeMeeting';
import { darkPalette, PaletteContext } from '@/theme';
import { isCall } from '@/utils/meetings';

const JoinableMeeting = ({ meeting }: { meeting: MeetingDetail }) => {
  const { t } = useTranslation('meetings');
  const navigation = useNavigation();
  const controls = useMeetingSession(meeting);
  const reason = controls.phase.name === 'closed' ? controls.phase.reason : null;

  useEffect(() => {
    if (reason === 'left') navigation.goBack();
  }, [navigation, reason]);

  if (reason === 'callFailed') {
    return (
      <MeetingNotice
        meeting={meeting}
        icon={CloudAlert}
        title={t('errors.call_failed')}
        message={t('errors.media_unavailable')}
      />
    );
  }
  if (reason) {
    const callTitle = controls.room?.isAnswered === false ? t('call.unanswered') : t('call.ended');
    const meetingTitle = meeting.isCancelled ? t('closed.cancelled') : t('closed.ended');
    const endedTitle = isCall(meeting) ? callTitle : meetingTitle;
    const title = reason === 'ended' ? endedTitle : t(`closed.${reason}`);
    return <MeetingNotice meeting={meeting} icon={PhoneOff} title={title} />;
  }
  // A call has no pre-join step, unless joining it fails.
  const isCallStarting = isCall(meeting) && controls.phase.name !== 'failed';
  return controls.isInRoom || isCallStarting ? (
    <MeetingRoom controls={controls} />
  ) : (
    <PreJoinView controls={controls} />
  );
};

const ExclusiveMeeting = ({ meeting }: { meeting: MeetingDetail }) => {
  const { t } = useTranslation('meetings');
  const isInOtherRoom = useActiveMeeting(
    ({ meetingId }) => !!meetingId && meetingId !== meeting.id
  );

  if (!isInOtherRoom) return <JoinableMeeting meeting={meeting} />;
  return (
    <MeetingNotice
      meeting={meeting}
      icon={Video}
      title={t('inOtherRoom.title')}
      message={t('inOtherRoom.message')}
    />
  );
};

const UnavailableMeeting = ({ meeting }: { meeting: MeetingDetail }) => {
  const { t } = useTranslation('meetings');
  const { formatDayAndTime } = useDateFormatter();

  if (meeting.status === 'ended') {
    const meetingTitle = meeting.isCancelled ? t('closed.cancelled') : t('closed.ended');
    const title = isCall(meeting) ? t('call.ended') : meetingTitle;
    return <MeetingNotice meeting={meeting} icon={PhoneOff} title={title} />;
  }
  return (
    <MeetingNotice
      meeting={meeting}
      icon={CalendarClock}
      title={formatDayAndTime(meeting.startAt)}
      message={t('errors.meeting_not_started')}
    />
  );
};

export const MeetingScreen = ({ route }: ScreenProps<'Meeting'>) => {
  const query = useMeetingQuery(route.params.meetingId);
  // Once the room is open, only the socket changes it: a failed refetch must not close it.
  const [joinableMeeting, setJoinableMeeting] = useState<MeetingDetail>();
  if (!joinableMeeting && query.data?.allowedActions.includes('join'))
    setJoinableMeeting(query.data);

  return (
    <PaletteContext value={darkPalette}>
      {joinableMeeting ? (
        <ExclusiveMeeting meeting={query.data ?? joinableMeeting} />
      ) : (
        <QueryScreen query={query} variant="modal">
          {meeting => <UnavailableMeeting meeting={meeting} />}
        </QueryScreen>
      )}
    </PaletteContext>
  );
};
