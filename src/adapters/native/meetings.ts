import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  RTCPeerConnection,
  type MediaStream,
  type MediaStreamTrack,
} from 'react-native-webrtc';

import type { MediaTrack, MeetingAdapters, PeerConnection } from '@/adapters/meetings';

import { captureBroadcast } from './broadcastCapture';
import { startCallService } from './callService';
import {
  NativeTrackView,
  releaseViewStream,
  ScreenCaptureHost,
  showBroadcastPicker,
} from './NativeRtcViews';

const KEEP_AWAKE_TAG = 'meeting';
const CAMERA_SIZE = { width: 960, height: 540, frameRate: 24 };
const VIBRATION_MS = 800;
const VIBRATION_PERIOD_MS = 2000;
const ANDROID_12_API_LEVEL = 31;

/** InCallManager plays a pattern once, so it must last as long as the ring. */
const buildVibrationPattern = (seconds: number) => {
  const periods = Array.from({ length: (seconds * 1000) / VIBRATION_PERIOD_MS }, () => [
    VIBRATION_MS,
    VIBRATION_PERIOD_MS - VIBRATION_MS,
  ]);
  return [0, ...periods.flat()];
};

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
      const stopCallService = startCallService(notificationText);
      void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      return () => {
        InCallManager.stop();
        stopCallService();
        void deactivateKeepAwake(KEEP_AWAKE_TAG);
      };
    },
    // The library documents null, which its types leave out.
    forceSpeaker: isOn => InCallManager.setForceSpeakerphoneOn(isOn as boolean),
    startRingtone: seconds => {
      InCallManager.startRingtone('_DEFAULT_', buildVibrationPattern(seconds), 'default', seconds);
      return () => InCallManager.stopRingtone();
    },
    startRingback: () => {
      InCallManager.startRingback('_DTMF_');
      return () => InCallManager.stopRingback();
    },
    TrackView: NativeTrackView,
    ScreenCaptureHost,
  },
};
