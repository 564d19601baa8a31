import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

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

export const REJOIN_DELAY_MS = 2000;

export type MeetingPhase =
  | { name: 'preJoin' | 'joining' | 'connected' | 'reconnecting' }
  | { name: 'failed'; message: string }
  | { name: 'closed'; reason: 'left' | 'ended' | 'removed' | 'joinedElsewhere' | 'callFailed' };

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
  let hasJoined = false;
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

  const handleFailure = (error: unknown) => {
    const code = getRefusal(error)?.code;
    const phaseName = getPhaseName();
    if (phaseName === 'closed') return;
    if (code === 'meeting_ended') dropLink({ name: 'closed', reason: 'ended' });
    else if (code === 'call_failed') dropLink({ name: 'closed', reason: 'callFailed' });
    else if (code === 'not_found') dropLink({ name: 'closed', reason: 'removed' });
    else if (phaseName === 'joining') dropLink({ name: 'failed', message: getErrorMessage(error) });
    else {
      dropLink({ name: 'reconnecting' });
      rejoinTimer = setTimeout(connectMedia, REJOIN_DELAY_MS);
    }
  };

  const handleLinkLoss = () => {
    if (link) handleFailure(new Error('the media link was lost'));
  };

  const followScreenState = (self: ParticipantState, previousSelf?: ParticipantState) => {
    const isShareEnded = !!previousSelf?.screenFeedId && !self.screenFeedId;
    if (isShareEnded || !self.isPresenter) releaseScreen();
  };

  const applyRoomState = (room: MeetingState) => {
    const previousRoom = store.getState().room;
    if (room.meetingId !== meetingId || room.version <= (previousRoom?.version ?? 0)) return;
    store.setState({ room });
    if (getPhaseName() === 'closed') return;
    if (room.status === 'ended')
      return dropLink({ name: 'closed', reason: room.hasFailed ? 'callFailed' : 'ended' });
    if (!link) return;
    const self = findSelf(room);
    // Dropped, moved or removed: the next join tells which.
    if (!self) handleLinkLoss();
    else if (self.mediaSessionId !== link.mediaSessionId)
      dropLink({ name: 'closed', reason: 'joinedElsewhere' });
    else followScreenState(self, findSelf(previousRoom));
  };

  const sendLeave = () => realtime.sendEvent('meeting:leave', { meetingId }).catch(ignoreFailure);

  const getOwnState = () => {
    const { isMuted, camera } = localMedia.store.getState();
    return { isMuted, isCameraOn: !!camera };
  };

  /** Resolves to null when the person left while the join was pending. */
  const openLink = async () => {
    const sentState = getOwnState();
    const grant = await realtime.sendEvent('meeting:join', { meetingId, ...sentState });
    hasJoined = true;
    applyRoomState(grant.state);
    if (getPhaseName() === 'closed') {
      void sendLeave();
      return null;
    }
    link = createMediaLink({
      rtc,
      realtime,
      meetingId,
      grant,
      onRemoteTracks: remoteTracks => store.setState({ remoteTracks }),
      onFailure: handleFailure,
    });
    if (!shallow(sentState, getOwnState())) link.updateOwnState(getOwnState());
    return link;
  };

  const publishLocalMedia = async (newLink: MediaLink) => {
    const { microphone, camera } = localMedia.store.getState();
    try {
      await newLink.setLocalTracks(microphone, camera);
      await newLink.publishCamera();
      if (link === newLink) store.setState({ phase: { name: 'connected' } });
    } catch (error) {
      if (link === newLink) handleFailure(error);
    }
  };

  const connectMedia = async () => {
    if (isJoinPending || link) return;
    clearTimeout(rejoinTimer);
    isJoinPending = true;
    const newLink = await openLink().catch(handleFailure);
    // Before publishing, because the promises of a peer connection that is closed never settle.
    isJoinPending = false;
    if (newLink) await publishLocalMedia(newLink);
  };

  const stopSharing = () => {
    releaseScreen();
    realtime.sendEvent('meeting:stopSharing', { meetingId }).catch(ignoreFailure);
  };

  const leaveRoom = () => {
    if (getPhaseName() === 'closed') return;
    if (hasJoined) void sendLeave();
    dropLink({ name: 'closed', reason: 'left' });
  };

  /** Follows the server and the local media until the returned function is called. */
  const startListening = () => {
    const unsubscribeFunctions = [
      realtime.subscribe('meeting:state', applyRoomState),
      realtime.subscribe('disconnect', handleLinkLoss),
      realtime.subscribe('connect', () => getPhaseName() === 'reconnecting' && connectMedia()),
      realtime.subscribe('meeting:mediaLost', ({ mediaSessionId }) => {
        if (mediaSessionId === link?.mediaSessionId) handleLinkLoss();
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
        if (isMuted !== previous.isMuted) link?.updateOwnState({ isMuted });
        if (!camera !== !previous.camera) link?.updateOwnState({ isCameraOn: !!camera });
      }),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };

  return {
    store,
    startListening,
    leaveRoom,
    stopSharing,
    joinRoom: () => {
      if (getPhaseName() === 'closed') return;
      store.setState({ phase: { name: 'joining' } });
      void connectMedia();
    },
    closeAsEnded: () => {
      if (getPhaseName() !== 'closed') dropLink({ name: 'closed', reason: 'ended' });
    },
    setHandRaised: (isHandRaised: boolean) => link?.updateOwnState({ isHandRaised }),
    setSubscription: (change: SubscriptionChange) => link?.setSubscription(change),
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
