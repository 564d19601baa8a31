import { createStore } from 'zustand';

import type { MediaTrack } from '@/adapters/meetings';
import { getErrorMessage, getRefusal } from '@/services/api/errors';
import type {
  MeetingState,
  ParticipantState,
  SubscriptionChange,
} from '@/services/api/generated/types.gen';
import { ignoreFailure } from '@/services/session';
import type { Services } from '@/services/startup';

import type { LocalMedia } from './localMedia';
import { createMediaLink, type MediaLink } from './mediaLink';

const REJOIN_DELAY_MS = 2000;

export type MeetingPhase =
  | { name: 'preJoin' | 'joining' | 'connected' | 'reconnecting' }
  | { name: 'failed'; message: string }
  | { name: 'closed'; reason: 'left' | 'ended' | 'removed' | 'joinedElsewhere' };

export interface MeetingSessionState {
  phase: MeetingPhase;
  room: MeetingState | null;
  remoteTracks: Record<string, MediaTrack>;
  speakerId: string | null;
  screenTrack: MediaTrack | null;
}

interface MeetingSessionOptions {
  services: Services;
  localMedia: LocalMedia;
  meetingId: string;
  userId: string;
}

/** One person's stay in a meeting. Whatever breaks, it joins again with a new media link. */
export const createMeetingSession = ({
  services,
  localMedia,
  meetingId,
  userId,
}: MeetingSessionOptions) => {
  const { realtime } = services;
  const { rtc } = services.adapters;
  const store = createStore<MeetingSessionState>(() => ({
    phase: { name: 'preJoin' },
    room: null,
    remoteTracks: {},
    speakerId: null,
    screenTrack: null,
  }));
  let link: MediaLink | null = null;
  let isJoinPending = false;
  let rejoinTimer: ReturnType<typeof setTimeout> | undefined;

  const getPhaseName = () => store.getState().phase.name;
  const findSelf = (room: MeetingState | null) =>
    room?.participants.find(each => each.userId === userId);

  const releaseScreen = () => {
    const { screenTrack } = store.getState();
    link?.closeScreenPeer();
    store.setState({ screenTrack: null });
    if (screenTrack) rtc.releaseTrack(screenTrack);
  };

  const dropLink = (phase: MeetingPhase) => {
    clearTimeout(rejoinTimer);
    releaseScreen();
    link?.close();
    link = null;
    store.setState({ phase, remoteTracks: {} });
  };

  const scheduleRejoin = () => {
    if (getPhaseName() !== 'connected' && getPhaseName() !== 'reconnecting') return;
    dropLink({ name: 'reconnecting' });
    rejoinTimer = setTimeout(connect, REJOIN_DELAY_MS);
  };

  const followOwnState = (self: ParticipantState, previousSelf: ParticipantState | undefined) => {
    if (self.isMuted && previousSelf?.isMuted === false) void localMedia.setMuted(true);
    if (!self.isPresenter) releaseScreen();
  };

  const applyRoomState = (room: MeetingState) => {
    const previousRoom = store.getState().room;
    if (room.meetingId !== meetingId || room.version <= (previousRoom?.version ?? 0)) return;
    store.setState({ room });
    const self = findSelf(room);
    if (!link) return;
    if (room.status === 'ended') dropLink({ name: 'closed', reason: 'ended' });
    // Dropped or removed: the next join tells which.
    else if (!self) scheduleRejoin();
    else if (self.mediaSessionId !== link.mediaSessionId)
      dropLink({ name: 'closed', reason: 'joinedElsewhere' });
    else followOwnState(self, findSelf(previousRoom));
  };

  const handleJoinFailure = (error: unknown) => {
    const code = getRefusal(error)?.code;
    if (getPhaseName() === 'closed') return;
    if (code === 'meeting_ended') dropLink({ name: 'closed', reason: 'ended' });
    else if (code === 'not_found') dropLink({ name: 'closed', reason: 'removed' });
    else if (getPhaseName() === 'reconnecting') scheduleRejoin();
    else dropLink({ name: 'failed', message: getErrorMessage(error) });
  };

  const sendLeave = () => realtime.sendEvent('meeting:leave', { meetingId }).catch(ignoreFailure);

  const joinAndPublish = async () => {
    const { isMuted, camera } = localMedia.store.getState();
    const grant = await realtime.sendEvent('meeting:join', {
      meetingId,
      isMuted,
      isCameraOn: !!camera,
    });
    if (getPhaseName() === 'closed') return sendLeave();
    applyRoomState(grant.state);
    const newLink = createMediaLink({
      rtc,
      realtime,
      meetingId,
      grant,
      onRemoteTracks: remoteTracks => store.setState({ remoteTracks }),
      onFailure: scheduleRejoin,
    });
    link = newLink;
    const current = localMedia.store.getState();
    await newLink.setLocalTracks(current.microphone, current.camera);
    await newLink.publishCamera();
    if (link === newLink) store.setState({ phase: { name: 'connected' } });
    else if (getPhaseName() === 'reconnecting') scheduleRejoin();
  };

  const connect = async () => {
    if (isJoinPending) return;
    clearTimeout(rejoinTimer);
    isJoinPending = true;
    await joinAndPublish().catch(handleJoinFailure);
    isJoinPending = false;
  };

  const updateOwnState = (change: {
    isMuted?: boolean;
    isCameraOn?: boolean;
    isHandRaised?: boolean;
  }) => {
    if (link) realtime.sendEvent('meeting:update', { meetingId, ...change }).catch(scheduleRejoin);
  };

  const stopSharing = () => {
    releaseScreen();
    realtime.sendEvent('meeting:stopSharing', { meetingId }).catch(ignoreFailure);
  };

  const leave = () => {
    if (link) void sendLeave();
    dropLink({ name: 'closed', reason: 'left' });
  };

  /** Follows the server and the local media until the returned function is called. */
  const startListening = () => {
    const unsubscribeFunctions = [
      realtime.subscribe('meeting:state', applyRoomState),
      realtime.subscribe('disconnect', scheduleRejoin),
      realtime.subscribe('connect', () => getPhaseName() === 'reconnecting' && connect()),
      realtime.subscribe('meeting:mediaLost', ({ mediaSessionId }) => {
        if (mediaSessionId === link?.mediaSessionId) scheduleRejoin();
      }),
      realtime.subscribe('meeting:speaker', ({ feedId }) => {
        const speaker = store
          .getState()
          .room?.participants.find(each => each.cameraFeedId === feedId);
        if (speaker) store.setState({ speakerId: speaker.userId });
      }),
      localMedia.store.subscribe(({ microphone, camera, isMuted }, previous) => {
        if (microphone !== previous.microphone || camera !== previous.camera) {
          void link?.setLocalTracks(microphone, camera);
        }
        if (isMuted !== previous.isMuted) updateOwnState({ isMuted });
        if (!camera !== !previous.camera) updateOwnState({ isCameraOn: !!camera });
      }),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };

  return {
    store,
    startListening,
    leave,
    stopSharing,
    join: () => {
      if (getPhaseName() === 'closed') return;
      store.setState({ phase: { name: 'joining' } });
      void connect();
    },
    setHandRaised: (isHandRaised: boolean) => updateOwnState({ isHandRaised }),
    setSubscription: (change: SubscriptionChange) => {
      realtime.sendEvent('meeting:subscribe', change).catch(scheduleRejoin);
    },
    /** Rejects with the server's refusal. Does nothing when the user cancels the system's prompt. */
    startSharing: async () => {
      const screenTrack = await rtc.captureScreen().catch(ignoreFailure);
      if (!screenTrack) return;
      if (!link) return rtc.releaseTrack(screenTrack);
      store.setState({ screenTrack });
      screenTrack.addEventListener('ended', stopSharing);
      await link.publishScreen(screenTrack).catch(error => {
        releaseScreen();
        throw error;
      });
    },
  };
};

export type MeetingSession = ReturnType<typeof createMeetingSession>;
