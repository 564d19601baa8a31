import { EventEmitter } from 'node:events';

import { useIsFocused } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { NativeVideoPlayer } from './NativeVideoPlayer';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const buildPlayerView = props => (
  <NativeVideoPlayer uri="file:///video.mp4" onError={jest.fn()} {...props} />
);

const renderPlayer = (props = {}) => {
  const setRate = jest.fn();
  const emitter = new EventEmitter();
  const player = {
    duration: 60,
    playing: false,
    get playbackRate() {
      return 1;
    },
    set playbackRate(rate) {
      setRate(rate);
    },
    play: jest.fn(),
    pause: jest.fn(),
    addListener: (name, listener) => {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
  };
  useVideoPlayer.mockReturnValue(player);
  useIsFocused.mockReturnValue(true);
  render(buildPlayerView(props));
  const emitEvent = (name, payload) => act(() => void emitter.emit(name, payload));
  return { player, setRate, emitEvent };
};

test('playback starts from startSeconds once the source has loaded', () => {
  const { player, emitEvent } = renderPlayer({ startSeconds: 24 });

  emitEvent('sourceLoad', { availableVideoTracks: [] });

  expect(player.currentTime).toBe(24);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test.each([
  [1, []],
  [1.5, [[1.5]]],
])('playbackRate=%d sets the player’s rate only when it differs', (playbackRate, expectedCalls) => {
  expect(renderPlayer({ playbackRate }).setRate.mock.calls).toEqual(expectedCalls);
});

test('playback pauses when another screen covers the player', () => {
  const { player } = renderPlayer();
  useIsFocused.mockReturnValue(false);

  screen.rerender(buildPlayerView());

  expect(player.pause).toHaveBeenCalledTimes(1);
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
