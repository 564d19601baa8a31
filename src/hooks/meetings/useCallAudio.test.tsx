import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/hooks/app/useServices';
import { initialiseI18n } from '@/i18n';

import { useCallAudio } from './useCallAudio';

const renderVoiceCall = isInRoom => {
  const rtc = { startCallSession: jest.fn(), forceSpeaker: jest.fn() };
  const wrapper = ({ children }) => (
    <ServicesContext value={{ adapters: { rtc } }}>{children}</ServicesContext>
  );
  const { result, rerender } = renderHook(useCallAudio, {
    wrapper,
    initialProps: { isVideo: false, isInRoom },
  });
  return { rtc, rerender, toggleSpeaker: () => act(() => result.current.toggleSpeaker()) };
};

beforeAll(() => initialiseI18n('en'));

test('a speaker that is turned on while connecting applies once the call starts', () => {
  const { rtc, rerender, toggleSpeaker } = renderVoiceCall(false);
  toggleSpeaker();

  rerender({ isVideo: false, isInRoom: true });

  expect(rtc.forceSpeaker.mock.calls).toEqual([[true]]);
});

test('turning the speaker off again returns the sound to a headset', () => {
  const { rtc, toggleSpeaker } = renderVoiceCall(true);
  toggleSpeaker();

  toggleSpeaker();

  expect(rtc.forceSpeaker.mock.calls.slice(-2)).toEqual([[true], [null]]);
});
