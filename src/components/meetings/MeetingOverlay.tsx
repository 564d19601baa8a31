import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useSocketEvent } from '@/hooks/app/useSocketEvent';
import type { CallRinging } from '@/services/api/generated/types.gen';

import { IncomingCall } from './IncomingCall';

/** Rings for incoming calls, and refreshes the screens when a room opens or ends. */
export const MeetingOverlay = () => {
  const queryClient = useQueryClient();
  const [call, setCall] = useState<CallRinging | null>(null);

  const stopRinging = (meetingId: string) =>
    setCall(current => (current?.meetingId === meetingId ? null : current));

  useSocketEvent('call:ringing', incoming => setCall(current => current ?? incoming));
  useSocketEvent('call:ringingStopped', ({ meetingId }) => stopRinging(meetingId));
  useSocketEvent('meeting:listChanged', ({ meetingId, status }) => {
    if (status === 'ended') stopRinging(meetingId);
    void queryClient.invalidateQueries();
  });

  return call && <IncomingCall key={call.meetingId} call={call} onDismiss={() => setCall(null)} />;
};
