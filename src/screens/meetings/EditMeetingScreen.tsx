import { MeetingForm } from '@/components/meetings/MeetingForm';
import { QueryScreen } from '@/components/ui';
import { useMeetingQuery } from '@/hooks/meetings/useMeetingQueries';
import type { ScreenProps } from '@/routes';

export const EditMeetingScreen = ({ route }: ScreenProps<'EditMeeting'>) => {
  const query = useMeetingQuery(route.params.meetingId);

  return (
    // The form takes its values once, so it waits for fresh ones.
    <QueryScreen
      query={{ ...query, data: query.isFetchedAfterMount ? query.data : undefined }}
      variant="modal"
    >
      {({ id, title, startAt, inviteeIds }) => (
        <MeetingForm isNew={false} meetingId={id} initialValues={{ title, startAt, inviteeIds }} />
      )}
    </QueryScreen>
  );
};
