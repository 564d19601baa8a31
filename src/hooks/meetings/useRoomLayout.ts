import { useEffect } from 'react';

import { useMembership } from '@/hooks/app/useMembership';
import { computeRoomLayout } from '@/services/meetings/roomLayout';

import type { MeetingControls } from './useMeetingSession';

/** Lays out the room, and keeps the subscriptions equal to what that layout shows. */
export const useRoomLayout = (
  controls: MeetingControls,
  pageIndex: number,
  isAudioOnly: boolean
) => {
  const { room, speakerId, phase, session } = controls;
  const { userId: ownUserId } = useMembership();
  const participants = room?.participants ?? [];
  const layout = computeRoomLayout({ participants, ownUserId, speakerId, pageIndex, isAudioOnly });
  // As text, so that a state change that needs the same tracks sends nothing.
  const subscriptionJson = JSON.stringify(layout.subscription);

  useEffect(() => {
    if (phase.name === 'connected') session.setSubscription(JSON.parse(subscriptionJson));
  }, [phase, session, subscriptionJson]);

  return layout;
};
