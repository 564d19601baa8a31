import type { Encoding, MediaTrack, PeerConnection, RtcAdapter } from '@/adapters/meetings';
import type {
  FeedKind,
  MeetingGrant,
  MeetingOffer,
  MeetingTrack,
  OwnStateChange,
  SubscriptionChange,
} from '@/services/api/generated/types.gen';
import type { RealtimeConnection } from '@/services/realtime/connection';

const SIMULCAST_ENCODINGS: Encoding[] = [
  { rid: 'h', active: true, maxBitrate: 900_000 },
  { rid: 'm', active: true, maxBitrate: 300_000, scaleResolutionDownBy: 2 },
  { rid: 'l', active: true, maxBitrate: 100_000, scaleResolutionDownBy: 4 },
];
export const CONNECT_TIMEOUT_MS = 15_000;
const SCREEN_ENCODINGS: Encoding[] = [{ active: true, maxBitrate: 1_200_000 }];

export const getTrackKey = ({ feedId, mid }: MeetingTrack) => `${feedId}/${mid}`;

/** Opus then sends almost nothing during silence. */
const enableDtx = (sdp: string) => sdp.replace('useinbandfec=1', 'useinbandfec=1;usedtx=1');

/** The media server is ICE-lite and learns further candidates from their checks, so one is enough. */
const waitForCandidate = (peer: PeerConnection) =>
  new Promise<void>(resolve => peer.addEventListener('icecandidate', () => resolve()));

interface MediaLinkOptions {
  rtc: RtcAdapter;
  realtime: RealtimeConnection;
  meetingId: string;
  grant: MeetingGrant;
  onRemoteTracks: (tracksByKey: Record<string, MediaTrack>) => void;
  onFailure: (error: unknown) => void;
}

/** The peer connections of one join. After any failure it is closed, and a new join makes another. */
export const createMediaLink = (options: MediaLinkOptions) => {
  const { rtc, realtime, meetingId, grant, onRemoteTracks } = options;
  let isClosed = false;
  let lastAnswer = Promise.resolve();
  let lastRequest: Promise<unknown> = Promise.resolve();
  const connectTimers: ReturnType<typeof setTimeout>[] = [];
  let stopAudio: (() => void)[] = [];
  let screenPeer: PeerConnection | null = null;

  const reportFailure = (error: unknown) => {
    if (!isClosed) options.onFailure(error);
  };

  const reportPeerFailure = ({ connectionState }: PeerConnection) =>
    reportFailure(new Error(`the peer connection has connectionState=${connectionState}`));

  /** A handshake that stalls stays "connecting" and never reports a failure. */
  const requireConnection = (peer: PeerConnection) => {
    const timer = setTimeout(() => reportPeerFailure(peer), CONNECT_TIMEOUT_MS);
    connectTimers.push(timer);
    peer.addEventListener('connectionstatechange', () => {
      if (peer.connectionState === 'connected') clearTimeout(timer);
      if (peer.connectionState === 'failed') reportPeerFailure(peer);
    });
  };

  /** The server runs a socket's events concurrently, so an older one could undo a newer one. */
  const sendInOrder = (sendRequest: () => Promise<unknown>) => {
    lastRequest = lastRequest.then(() => (isClosed ? null : sendRequest())).catch(reportFailure);
  };

  const createPeer = () => rtc.createPeerConnection(grant.iceServers);

  const publisher = createPeer();
  const subscriber = createPeer();
  const hasSubscriberCandidate = waitForCandidate(subscriber);
  const audioSender = publisher.addTransceiver('audio', { direction: 'sendonly' }).sender;
  const videoSender = publisher.addTransceiver('video', {
    direction: 'sendonly',
    sendEncodings: SIMULCAST_ENCODINGS,
  }).sender;

  const publishFeed = async (peer: PeerConnection, kind: FeedKind) => {
    const hasCandidate = waitForCandidate(peer);
    const offer = await peer.createOffer();
    await peer.setLocalDescription(offer);
    await hasCandidate;
    const sdp = enableDtx((peer.localDescription ?? offer).sdp);
    const answer = await realtime.sendEvent('meeting:publish', { meetingId, kind, sdp });
    await peer.setRemoteDescription({ type: 'answer', sdp: answer.sdp });
  };

  const reportRemoteTracks = (tracksByMid: MeetingOffer['tracksByMid']) => {
    const entries = subscriber.getTransceivers().flatMap(({ mid, receiver }) => {
      const source = mid === null ? undefined : tracksByMid[mid];
      return source && receiver.track ? [[getTrackKey(source), receiver.track] as const] : [];
    });
    const stopPreviousAudio = stopAudio;
    stopAudio = entries
      .filter(([, track]) => track.kind === 'audio')
      .map(([, track]) => rtc.playAudio(track));
    stopPreviousAudio.forEach(stop => stop());
    onRemoteTracks(Object.fromEntries(entries));
  };

  const answerOffer = async ({ sdp, tracksByMid }: MeetingOffer) => {
    if (!subscriber.localDescription) requireConnection(subscriber);
    await subscriber.setRemoteDescription({ type: 'offer', sdp });
    const answer = await subscriber.createAnswer();
    await subscriber.setLocalDescription(answer);
    await hasSubscriberCandidate;
    if (isClosed) return;
    reportRemoteTracks(tracksByMid);
    await realtime.sendEvent('meeting:answer', {
      sdp: (subscriber.localDescription ?? answer).sdp,
    });
  };

  const unsubscribeFromOffers = realtime.subscribe('meeting:offer', offer => {
    if (offer.mediaSessionId !== grant.mediaSessionId) return;
    lastAnswer = lastAnswer.then(() => answerOffer(offer)).catch(reportFailure);
  });

  const closeScreenPeer = () => {
    screenPeer?.close();
    screenPeer = null;
  };

  return {
    mediaSessionId: grant.mediaSessionId,
    publishCamera: () => {
      requireConnection(publisher);
      return publishFeed(publisher, 'camera');
    },
    setSubscription: (change: SubscriptionChange) =>
      sendInOrder(() => realtime.sendEvent('meeting:subscribe', change)),
    updateOwnState: (change: Omit<OwnStateChange, 'meetingId'>) =>
      sendInOrder(() => realtime.sendEvent('meeting:update', { meetingId, ...change })),
    setLocalTracks: (microphone: MediaTrack | null, camera: MediaTrack | null) =>
      Promise.all([audioSender.replaceTrack(microphone), videoSender.replaceTrack(camera)]).catch(
        reportFailure
      ),
    publishScreen: (track: MediaTrack) => {
      screenPeer = createPeer();
      screenPeer.addTransceiver(track, { direction: 'sendonly', sendEncodings: SCREEN_ENCODINGS });
      return publishFeed(screenPeer, 'screen');
    },
    closeScreenPeer,
    close: () => {
      isClosed = true;
      connectTimers.forEach(clearTimeout);
      unsubscribeFromOffers();
      stopAudio.forEach(stop => stop());
      closeScreenPeer();
      publisher.close();
      subscriber.close();
    },
  };
};

export type MediaLink = ReturnType<typeof createMediaLink>;
