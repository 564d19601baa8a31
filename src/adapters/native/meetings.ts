import { requireOptionalNativeModule } from 'expo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { PermissionsAndroid, Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  RTCPeerConnection,
  type MediaStream,
  type MediaStreamTrack,
} from 'react-native-webrtc';

import type { MediaTrack, MeetingAdapters, PeerConnection } from '@/adapters/meetings';

import { captureBroadcast } from './broadcastCapture';
import {
  NativeTrackView,
  releaseViewStream,
  ScreenCaptureHost,
  showBroadcastPicker,
} from './NativeRtcViews';

const KEEP_AWAKE_TAG = 'meeting';
const CAMERA_SIZE = { width: 960, height: 540, frameRate: 24 };
const RING_WITHOUT_TIME_LIMIT = -1;
// InCallManager would vibrate only once.
const NO_VIBRATION = 0;
const RING_VIBRATION_PATTERN_MS = [0, 800, 1200];
const ANDROID_12_API_LEVEL = 31;

/** modules/call-service. It exists only on Android: iOS uses the `audio` background mode. */
const callService = requireOptionalNativeModule<{ start(text: string): void; stop(): void }>(
  'CallService'
);

const takeTrack = (stream: MediaStream) => {
  const [track] = stream.getTracks();
  if (!track) throw new Error('the captured stream has no track');
  // Frees the stream object alone. The track stays live until `releaseTrack`.
  stream.release(false);
  return track as unknown as MediaTrack;
};

const captureDisplay = async () => takeTrack(await mediaDevices.getDisplayMedia({}));

class NativePeerConnection extends RTCPeerConnection {
  override close() {
    for (const { track } of this.getReceivers()) if (track) releaseViewStream(track);
    super.close();
  }
}

/** Without it, InCallManager ignores a Bluetooth headset. A refusal leaves the other routes. */
const requestHeadsetPermission = async () => {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL)
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
};

export const nativeMeetingAdapters: MeetingAdapters = {
  rtc: {
    createPeerConnection: iceServers =>
      new NativePeerConnection({
        iceServers,
        bundlePolicy: 'max-bundle',
      }) as unknown as PeerConnection,
    captureMicrophone: async () => {
      await requestHeadsetPermission();
      return takeTrack(await mediaDevices.getUserMedia({ audio: true }));
    },
    captureCamera: async facingMode =>
      takeTrack(await mediaDevices.getUserMedia({ video: { ...CAMERA_SIZE, facingMode } })),
    captureScreen: () =>
      Platform.OS === 'ios'
        ? captureBroadcast(showBroadcastPicker, captureDisplay)
        : captureDisplay(),
    releaseTrack: track => {
      const nativeTrack = track as unknown as MediaStreamTrack;
      releaseViewStream(nativeTrack);
      nativeTrack.stop();
      nativeTrack.release();
    },
    // react-native-webrtc plays every received audio track by itself.
    playAudio: () => () => undefined,
    startCallSession: ({ isVideo, notificationText }) => {
      InCallManager.start({ media: isVideo ? 'video' : 'audio' });
      callService?.start(notificationText);
      void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      return () => {
        InCallManager.stop();
        callService?.stop();
        void deactivateKeepAwake(KEEP_AWAKE_TAG);
      };
    },
    setSpeakerOn: isOn => InCallManager.setForceSpeakerphoneOn(isOn),
    startRingtone: () => {
      InCallManager.startRingtone('_DEFAULT_', NO_VIBRATION, 'default', RING_WITHOUT_TIME_LIMIT);
      Vibration.vibrate(RING_VIBRATION_PATTERN_MS, true);
      return () => {
        InCallManager.stopRingtone();
        Vibration.cancel();
      };
    },
    startRingback: () => {
      InCallManager.startRingback('_DTMF_');
      return () => InCallManager.stopRingback();
    },
    TrackView: NativeTrackView,
    ScreenCaptureHost,
  },
};
