import type { ComponentType } from 'react';

// The part of the W3C WebRTC API that meetings use. react-native-webrtc and browsers both have it.

export interface MediaTrack {
  readonly id: string;
  readonly kind: string;
  enabled: boolean;
  stop(): void;
  addEventListener(type: 'ended', listener: () => void): void;
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface Transceiver {
  readonly mid: string | null;
  readonly sender: { replaceTrack(track: MediaTrack | null): Promise<void> };
  readonly receiver: { readonly track: MediaTrack | null };
}

export interface Encoding {
  rid?: string;
  active: boolean;
  maxBitrate: number;
  scaleResolutionDownBy?: number;
}

export interface PeerConnection {
  readonly connectionState: string;
  readonly localDescription: SessionDescription | null;
  addTransceiver(
    trackOrKind: MediaTrack | 'audio' | 'video',
    init: { direction: 'sendonly'; sendEncodings?: Encoding[] }
  ): Transceiver;
  getTransceivers(): Transceiver[];
  createOffer(): Promise<SessionDescription>;
  createAnswer(): Promise<SessionDescription>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addEventListener(type: 'icecandidate' | 'connectionstatechange', listener: () => void): void;
  close(): void;
}

export interface TrackViewProps {
  track: MediaTrack;
  fit: 'cover' | 'contain';
  isMirrored?: boolean;
  /** Drawn above another video. */
  isOverlay?: boolean;
}

export interface RtcAdapter {
  createPeerConnection(
    iceServers: { urls: string[]; username: string; credential: string }[]
  ): PeerConnection;
  /** Each capture rejects when the user refuses it, or the device has no such source. */
  captureMicrophone(): Promise<MediaTrack>;
  captureCamera(facingMode: 'user' | 'environment'): Promise<MediaTrack>;
  captureScreen(): Promise<MediaTrack>;
  releaseTrack(track: MediaTrack): void;
  /** Plays a remote audio track until the returned function is called. */
  playAudio(track: MediaTrack): () => void;
  /** Routes the audio, keeps the screen awake and the call alive in the background, until stopped. */
  startCallSession(options: { isVideo: boolean; notificationText: string }): () => void;
  /** Null restores the session's own route: a headset, or else the speaker for video only. */
  forceSpeaker(isOn: boolean | null): void;
  /** Also stops after `seconds` on Android, which pauses a backgrounded app's timers. */
  startRingtone(seconds: number): () => void;
  /** The tone that a caller hears until the call is answered. */
  startRingback(): () => void;
  /** Fills its parent. */
  TrackView: ComponentType<TrackViewProps>;
  /** Must be mounted while `captureScreen` can be called. */
  ScreenCaptureHost: ComponentType;
}

export interface MeetingAdapters {
  rtc: RtcAdapter;
}
