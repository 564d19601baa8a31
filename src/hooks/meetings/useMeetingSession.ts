import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useMembership } from '@/hooks/app/useMembership';
import { useServices } from '@/hooks/app/useServices';
import { useSocketEvent } from '@/hooks/app/useSocketEvent';
import { cancelMeeting, declineCall } from '@/services/api/generated/sdk.gen';
import type { MeetingDetail } from '@/services/api/generated/types.gen';
import { createLocalMedia } from '@/services/meetings/localMedia';
import { createMeetingSession } from '@/services/meetings/meetingSession';
import { ignoreFailure } from '@/services/session';
import { useActiveMeeting } from '@/store/activeMeeting';
import { showToast } from '@/store/feedback';
import { isCall } from '@/utils/meetings';

import { useCallAudio } from './useCallAudio';

/** Opens the microphone and camera at mount, joins a call at once, and leaves at unmount. */
export const useMeetingSession = (meeting: MeetingDetail) => {
  const { t } = useTranslation('meetings');
  const services = useServices();
  const { orgId, userId } = useMembership();
  const [localMedia] = useState(() => createLocalMedia(services.adapters.rtc));
  const [session] = useState(() =>
    createMeetingSession({ services, localMedia, meetingId: meeting.id, userId })
  );
  const state = useStore(session.store);
  const media = useStore(localMedia.store);
  const isInRoom = state.phase.name === 'connected' || state.phase.name === 'reconnecting';
  const isClosed = state.phase.name === 'closed';
  const isActive = isInRoom || state.phase.name === 'joining';
  const isRinging = isInRoom && isCall(meeting) && !state.room?.isAnswered;
  const audio = useCallAudio({ isVideo: meeting.isVideo, isInRoom, isRinging });

  const prepareMedia = useEffectEvent(async () => {
    const isLessonGuest = meeting.kind === 'lesson' && meeting.host.id !== userId;
    // Unmuting captures the microphone, so a guest's permission prompt also comes before the join.
    void localMedia.setMuted(false);
    void localMedia.setMuted(isLessonGuest);
    await localMedia.setCameraOn(meeting.isVideo && !isLessonGuest);
    if (isCall(meeting)) session.joinRoom();
  });

  /** Otherwise a call would go on ringing, and a lesson would stay open without its teacher. */
  const cancelIfUnjoined = useEffectEvent(() => {
    if (session.store.getState().room) return;
    const path = { orgId, meetingId: meeting.id };
    if (isCall(meeting)) declineCall({ path }).catch(ignoreFailure);
    // The server refuses this once any host has joined the lesson.
    if (meeting.kind === 'lesson' && meeting.host.id === userId)
      cancelMeeting({ path }).catch(ignoreFailure);
  });

  useSocketEvent('meeting:muted', ({ meetingId }) => {
    if (meetingId !== meeting.id) return;
    void localMedia.setMuted(true);
    showToast({ message: t('mutedByHost') });
  });

  useEffect(() => {
    if (!isActive) return;
    useActiveMeeting.setState({ meetingId: meeting.id });
    return () => useActiveMeeting.setState({ meetingId: null });
  }, [isActive, meeting.id]);

  useEffect(() => {
    const stopListening = session.startListening();
    void prepareMedia();
    return () => {
      cancelIfUnjoined();
      session.leaveRoom();
      stopListening();
      void localMedia.release();
    };
  }, [localMedia, session]);

  // `meeting:state` reaches only the people in the room, so the preview follows the query.
  useEffect(() => {
    if (meeting.status === 'ended' && !isActive) session.closeAsEnded();
  }, [isActive, meeting.status, session]);

  useEffect(() => {
    if (isClosed) void localMedia.release();
  }, [isClosed, localMedia]);

  // Both systems take the camera from a backgrounded app, and Android does not give it back.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') void localMedia.pauseCamera();
      if (appState === 'active') void localMedia.resumeCamera();
    });
    return () => subscription.remove();
  }, [localMedia]);

  const self = state.room?.participants.find(participant => participant.userId === userId);
  return { ...state, ...audio, meeting, session, localMedia, media, self, isInRoom, isRinging };
};

export type MeetingControls = ReturnType<typeof useMeetingSession>;
