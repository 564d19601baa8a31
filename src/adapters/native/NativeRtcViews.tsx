import { createRef, type ComponentRef } from 'react';
import { findNodeHandle, NativeModules, Platform, StyleSheet, View } from 'react-native';
import {
  MediaStream,
  RTCView,
  ScreenCapturePickerView,
  type MediaStreamTrack,
} from 'react-native-webrtc';

import type { TrackViewProps } from '@/adapters/meetings';

// `RTCView` draws a stream, not a track.
const streamsByTrack = new WeakMap<MediaStreamTrack, MediaStream>();

const getStreamUrl = (track: MediaStreamTrack) => {
  const stream = streamsByTrack.get(track) ?? new MediaStream([track]);
  streamsByTrack.set(track, stream);
  return stream.toURL();
};

/** Call before `track` is disposed: Android throws on releasing a stream with a disposed track. */
export const releaseViewStream = (track: MediaStreamTrack) => {
  streamsByTrack.get(track)?.release(false);
  streamsByTrack.delete(track);
};

export const NativeTrackView = ({ track, fit, isMirrored, isOverlay }: TrackViewProps) => (
  <RTCView
    streamURL={getStreamUrl(track as unknown as MediaStreamTrack)}
    objectFit={fit}
    mirror={isMirrored}
    zOrder={isOverlay ? 1 : 0}
    style={StyleSheet.absoluteFill}
  />
);

const pickerRef = createRef<ComponentRef<typeof ScreenCapturePickerView>>();

/** iOS starts a broadcast only from the system's picker view. Android asks in `getDisplayMedia`. */
export const ScreenCaptureHost = () =>
  Platform.OS === 'ios' && (
    <View aria-hidden style={styles.hidden}>
      <ScreenCapturePickerView ref={pickerRef} />
    </View>
  );

export const showBroadcastPicker = () => {
  if (pickerRef.current)
    NativeModules.ScreenCapturePickerViewManager.show(findNodeHandle(pickerRef.current));
};

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
});
