import { createFakeRealtime } from '@test/fakeServices';

import { createLocalMedia } from './localMedia';
import { CONNECT_TIMEOUT_MS } from './mediaLink';
import { createMeetingSession, REJOIN_DELAY_MS } from './meetingSession';

const self = { userId: 'user', mediaSessionId: 1, isPresenter: false, screenFeedId: null };
const room = { meetingId: 'meeting', version: 1, status: 'live', participants: [self] };
const NEVER_SETTLED = new Promise(() => undefined);

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const createFakePeer = () => ({
  connectionState: 'new',
  addTransceiver: () => ({ sender: { replaceTrack: async () => undefined } }),
  createOffer: async () => ({ type: 'offer', sdp: 'offer' }),
  setLocalDescription: async () => undefined,
  setRemoteDescription: async () => undefined,
  addEventListener: (type, listener) => type === 'icecandidate' && listener(),
  close: () => undefined,
});

const createSession = () => {
  const realtime = createFakeRealtime();
  const replies = {
    'meeting:join': { mediaSessionId: 1, iceServers: [], state: room },
    'meeting:publish': { sdp: 'answer' },
  };
  realtime.sendEvent.mockImplementation(async name => replies[name]);
  const rtc = {
    createPeerConnection: jest.fn(createFakePeer),
    captureMicrophone: async () => ({ kind: 'audio' }),
  };
  const localMedia = createLocalMedia(rtc);
  const services = { realtime, adapters: { rtc } };
  const session = createMeetingSession({
    services,
    localMedia,
    meetingId: 'meeting',
    userId: 'user',
  });
  session.startListening();
  const listPayloads = eventName =>
    realtime.sendEvent.mock.calls.filter(([name]) => name === eventName).map(call => call[1]);
  const getPhase = () => session.store.getState().phase;
  return { session, localMedia, realtime, replies, rtc, listPayloads, getPhase };
};

const joinSession = async () => {
  const context = createSession();
  context.session.joinRoom();
  await flushPromises();
  return context;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a subscription is sent only after the previous one is acknowledged', async () => {
  const { session, replies, listPayloads } = await joinSession();
  replies['meeting:subscribe'] = new Promise(resolve => setTimeout(resolve, 100));

  session.setSubscription({ tracks: [], layer: 0 });
  session.setSubscription({ tracks: [], layer: 1 });

  await jest.advanceTimersByTimeAsync(99);
  expect(listPayloads('meeting:subscribe')).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(listPayloads('meeting:subscribe')).toHaveLength(2);
});

test('a rejoin that is interrupted while it negotiates is followed by another', async () => {
  const { realtime, rtc, getPhase } = await joinSession();
  rtc.createPeerConnection.mockReturnValueOnce({
    ...createFakePeer(),
    createOffer: () => NEVER_SETTLED,
  });
  realtime.receiveEvent('disconnect');
  await jest.advanceTimersByTimeAsync(REJOIN_DELAY_MS);

  realtime.receiveEvent('disconnect');
  await jest.advanceTimersByTimeAsync(REJOIN_DELAY_MS);

  expect(getPhase().name).toBe('connected');
});

test('a handshake that stalls starts a rejoin', async () => {
  const { getPhase } = await joinSession();

  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

  expect(getPhase().name).toBe('reconnecting');
});

test('unmuting while the join is pending reaches the server', async () => {
  const { session, localMedia, replies, listPayloads } = createSession();
  const grant = replies['meeting:join'];
  replies['meeting:join'] = new Promise(resolve => setTimeout(() => resolve(grant), 100));
  session.joinRoom();

  await localMedia.setMuted(false);
  await jest.advanceTimersByTimeAsync(100);

  expect(listPayloads('meeting:update')).toMatchObject([{ isMuted: false }]);
});

test('a meeting that ends during a reconnect closes at once', async () => {
  const { realtime, getPhase } = await joinSession();
  realtime.receiveEvent('meeting:mediaLost', { mediaSessionId: 1 });

  realtime.receiveEvent('meeting:state', { ...room, version: 2, status: 'ended' });

  expect(getPhase()).toEqual({ name: 'closed', reason: 'ended' });
});

test('leaving during a reconnect tells the server', async () => {
  const { session, realtime, listPayloads } = await joinSession();
  realtime.receiveEvent('meeting:mediaLost', { mediaSessionId: 1 });

  session.leaveRoom();

  expect(listPayloads('meeting:leave')).toHaveLength(1);
});
