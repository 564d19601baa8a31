import { EventEmitter } from 'node:events';

import { act, render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { NativeVideoPlayer } from './NativeVideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const renderPlayer = (props = {}) => {
  const emitter = new EventEmitter();
  const player = {
    duration: 60,
    playing: false,
    play: jest.fn(),
    addListener: (name, listener) => {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
  };
  useVideoPlayer.mockReturnValue(player);
  render(<NativeVideoPlayer uri="file:///video.mp4" onError={jest.fn()} {...props} />);
  return { player, emitEvent: (name, payload) => act(() => void emitter.emit(name, payload)) };
};

test('playback starts from startSeconds once the source has loaded', () => {
  const { player, emitEvent } = renderPlayer({ startSeconds: 24 });

  emitEvent('sourceLoad', { availableVideoTracks: [] });

  expect(player.currentTime).toBe(24);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('a wide video goes full screen in landscape', () => {
  const { emitEvent } = renderPlayer();

  emitEvent('sourceLoad', { availableVideoTracks: [{ size: { width: 640, height: 360 } }] });

  expect(screen.root.props.fullscreenOptions.orientation).toBe('landscape');
});

test('a position before playback starts does not overwrite the resume point', () => {
  const onProgress = jest.fn();
  const { emitEvent } = renderPlayer({ onProgress });

  emitEvent('timeUpdate', { currentTime: 0 });

  expect(onProgress).not.toHaveBeenCalled();
});

test('an error status is reported', () => {
  const onError = jest.fn();
  const { emitEvent } = renderPlayer({ onError });

  emitEvent('statusChange', { status: 'error' });

  expect(onError).toHaveBeenCalledTimes(1);
});
