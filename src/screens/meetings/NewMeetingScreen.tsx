import { roundToNearestMinutes } from 'date-fns';

import { MeetingForm } from '@/components/meetings/MeetingForm';
import { useClientId } from '@/hooks/forms/useClientId';

export const NewMeetingScreen = () => {
  const meetingId = useClientId();
  const startAt = roundToNearestMinutes(new Date(), {
    nearestTo: 5,
    roundingMethod: 'ceil',
  }).toISOString();

  return (
    <MeetingForm
      isNew
      meetingId={meetingId}
      initialValues={{ title: '', startAt, inviteeIds: [] }}
    />
  );
};
