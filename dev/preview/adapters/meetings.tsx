import type {
  MediaTrack,
  MeetingAdapters,
  PeerConnection,
  TrackViewProps,
} from '@/adapters/meetings';
import { useCallback } from 'react';

const CAMERA_SIZE = { width: 640, height: 360, frameRate: 15 };

const toStream = (track: MediaTrack) => new MediaStream([track as MediaStreamTrack]);

const takeTrack = (stream: MediaStream) => stream.getTracks()[0] as MediaTrack;

const BrowserTrackView = ({ track, fit, isMirrored }: TrackViewProps) => {
  const attachTrack = useCallback(
    (video: HTMLVideoElement | null) =>
      void Object.assign(video ?? {}, { srcObject: toStream(track) }),
    [track]
  );
  const transform = isMirrored ? 'scaleX(-1)' : undefined;

  return (
    <video
      ref={attachTrack}
      autoPlay
      muted
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit, transform }}
    />
  );
};

// A browser has no audio routes, background service or ringtone.
const skipPhoneFeature = () => () => undefined;

export const browserMeetingAdapters: MeetingAdapters = {
  rtc: {
    createPeerConnection: iceServers =>
      new RTCPeerConnection({
        iceServers,
        bundlePolicy: 'max-bundle',
      }) as unknown as PeerConnection,
    captureMicrophone: () => navigator.mediaDevices.getUserMedia({ audio: true }).then(takeTrack),
    captureCamera: facingMode =>
      navigator.mediaDevices
        .getUserMedia({ video: { ...CAMERA_SIZE, facingMode } })
        .then(takeTrack),
    captureScreen: () =>
      navigator.mediaDevices.getDisplayMedia({ video: { frameRate: 5 } }).then(takeTrack),
    releaseTrack: track => track.stop(),
    playAudio: track => {
      const audio = Object.assign(new Audio(), { srcObject: toStream(track), autoplay: true });
      document.body.append(audio);
      return () => audio.remove();
    },
    startCallSession: skipPhoneFeature,
    forceSpeaker: skipPhoneFeature,
    startRingtone: skipPhoneFeature,
    startRingback: skipPhoneFeature,
    TrackView: BrowserTrackView,
    ScreenCaptureHost: () => null,
  },
};
