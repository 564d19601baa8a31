import { createRef, useEffect, useMemo, type ComponentRef } from 'react';
import { findNodeHandle, NativeModules, Platform, StyleSheet, View } from 'react-native';
import {
  MediaStream,
  RTCView,
  ScreenCapturePickerView,
  type MediaStreamTrack,
} from 'react-native-webrtc';

import type { TrackViewProps } from '@/adapters/meetings';

export const NativeTrackView = ({ track, fit, isMirrored }: TrackViewProps) => {
  const stream = useMemo(() => new MediaStream([track as unknown as MediaStreamTrack]), [track]);

  useEffect(() => () => stream.release(false), [stream]);

  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit={fit}
      mirror={isMirrored}
      style={StyleSheet.absoluteFill}
    />
  );
};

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
