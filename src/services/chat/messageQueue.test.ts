import { createFakeAdapters, createFakeRealtime } from '@test/fakeServices';

import { RefusalError } from '@/services/api/errors';
import { hasUnsentWork } from '@/services/userStorage';

import { createMessageQueue, INITIAL_RETRY_DELAY_MS } from './messageQueue';

const file = { path: 'users/a/1/plan.txt', name: 'plan.txt', mime: 'text/plain', sizeBytes: 4 };

const buildRefusal = (status, code) =>
  new RefusalError(status, { code, detail: code, field: null, params: {} });

const startQueue = ({ userId = 'a', isConnected = true } = {}) => {
  const adapters = createFakeAdapters();
  const realtime = createFakeRealtime();
  realtime.isConnected.mockReturnValue(isConnected);
  const queue = createMessageQueue({ adapters, realtime, userId, orgId: 'org', onSent: jest.fn() });
  return {
    queue,
    adapters,
    sendEvent: realtime.sendEvent,
    stop: queue.start(),
    listPayloads: () => realtime.sendEvent.mock.calls.map(([, payload]) => payload),
    listSentTexts: () => realtime.sendEvent.mock.calls.map(([, payload]) => payload.text),
    enqueue: async (text, fields = {}) => {
      await queue.enqueueMessage({ conversationId: 'one', conversationName: '', text, ...fields });
      await jest.advanceTimersByTimeAsync(0);
    },
  };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('messages stored before a restart are sent in order, and leave no unsent work', async () => {
  const beforeRestart = startQueue({ isConnected: false });
  for (const text of ['A', 'B', 'C']) await beforeRestart.enqueue(text);
  beforeRestart.stop();

  const { listSentTexts } = startQueue();
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentTexts()).toEqual(['A', 'B', 'C']);
  expect(await hasUnsentWork('a')).toBe(false);
});

test('an unacknowledged message is resent with the same id before the next one', async () => {
  const { enqueue, sendEvent, listPayloads, listSentTexts } = startQueue();
  sendEvent.mockRejectedValueOnce(new Error('timeout'));

  await enqueue('A');
  await enqueue('B');

  const [first, resend] = listPayloads();
  expect(listSentTexts()).toEqual(['A', 'A', 'B']);
  expect(resend.clientId).toBe(first.clientId);
});

test('a message is resent when the server was unavailable', async () => {
  const { enqueue, sendEvent, listSentTexts } = startQueue();
  sendEvent.mockRejectedValueOnce(buildRefusal(503, 'service_unavailable'));

  await enqueue('A');
  await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);

  expect(listSentTexts()).toEqual(['A', 'A']);
});

test('the retry delay doubles', async () => {
  const { enqueue, sendEvent } = startQueue();
  sendEvent.mockRejectedValue(new Error('timeout'));
  await enqueue('A');

  await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS * (1 + 2 + 4));

  expect(sendEvent).toHaveBeenCalledTimes(4);
});

test('a refused message stays with its reason and does not block the next one', async () => {
  const { queue, enqueue, sendEvent, listSentTexts } = startQueue();
  sendEvent.mockRejectedValueOnce(buildRefusal(409, 'contact_blocked'));

  await enqueue('A');
  await enqueue('B');

  expect(listSentTexts()).toEqual(['A', 'B']);
  expect(queue.store.getState()).toMatchObject([
    { text: 'A', refusal: { code: 'contact_blocked' } },
  ]);
});

test('after a 401 the message waits for the same user', async () => {
  const expired = startQueue();
  expired.sendEvent.mockRejectedValue(buildRefusal(401, 'unauthenticated'));
  await expired.enqueue('A');
  expired.stop();

  const otherUser = startQueue({ userId: 'b' });
  const sameUser = startQueue();
  await jest.advanceTimersByTimeAsync(0);

  expect([otherUser.listSentTexts(), sameUser.listSentTexts()]).toEqual([[], ['A']]);
});

test('an unfinished upload holds back its own conversation only', async () => {
  const { adapters, enqueue, listSentTexts } = startQueue();
  adapters.fileStore.uploadFile.mockReturnValue(new Promise(() => undefined));

  await enqueue('', { file });
  await enqueue('Same chat');
  await enqueue('Other chat', { conversationId: 'two' });

  expect(listSentTexts()).toEqual(['Other chat']);
});

test('cancelling an upload deletes its file and releases the next message', async () => {
  const { queue, adapters, enqueue, listSentTexts } = startQueue();
  adapters.fileStore.uploadFile.mockImplementation(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject))
  );
  await enqueue('', { file });
  await enqueue('Next');

  await queue.removeMessage(queue.store.getState()[0].clientId);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentTexts()).toEqual(['Next']);
  expect(adapters.fileStore.deleteDirectory).toHaveBeenCalledWith('users/a/1');
});
