import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '@/adapters/core';

const PROGRESS_INTERVAL_SECONDS = 1;

const seekPlayer = (player: VideoPlayer, seconds: number) => {
  player.currentTime = seconds;
};

const setPlaybackRate = (player: VideoPlayer, playbackRate: number) => {
  // On iOS, setting any rate starts playback, which must wait for the seek to `startSeconds`.
  if (player.playbackRate !== playbackRate) player.playbackRate = playbackRate;
};

export const NativeVideoPlayer = (props: VideoPlayerProps) => {
  const { uri, headers, startSeconds = 0, playbackRate = 1, onProgress, onEnd, onError } = props;
  const isFocused = useIsFocused();
  const [isLandscape, setIsLandscape] = useState(false);
  const player = useVideoPlayer({ uri, headers }, createdPlayer => {
    createdPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
  });

  useEffect(() => setPlaybackRate(player, playbackRate), [player, playbackRate]);
  // A covered screen stays mounted, and its sound would play over a call.
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);
  useEventListener(player, 'sourceLoad', ({ availableVideoTracks }) => {
    setIsLandscape(availableVideoTracks.some(({ size }) => size.width > size.height));
    seekPlayer(player, startSeconds);
    if (isFocused) player.play();
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (player.playing) onProgress?.(currentTime, player.duration);
  });
  useEventListener(player, 'playToEnd', () => onEnd?.());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return (
    <VideoView
      player={player}
      fullscreenOptions={{ enable: true, orientation: isLandscape ? 'landscape' : 'default' }}
      style={styles.view}
    />
  );
};

const styles = StyleSheet.create({ view: { flex: 1 } });
