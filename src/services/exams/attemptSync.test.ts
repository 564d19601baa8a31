import AsyncStorage from '@react-native-async-storage/async-storage';
import { createRefusal, installFakeApi } from '@test/fakeApi';
import { createFakeAdapters } from '@test/fakeServices';
import { buildSitting, classExam, DEADLINE_AT, STARTED_AT } from '@test/fixtures/exams';
import { currentPerson, school } from '@test/fixtures/organisations';

import { hasUnsentWork } from '@/services/userStorage';
import { listUnsentChanges, useExamAttemptStore } from '@/store/examAttempts';
import { SIGNED_OUT, useSessionStore } from '@/store/session';

import { restoreAttempts } from './attemptStorage';
import { endAttempt, recordAnswer, storeSitting, syncAttempt } from './attemptSync';

const SAVE = 'POST /exam-attempts/:attemptId/answers';
const FINISH = 'POST /exam-attempts/:attemptId/finish';
const openState = { serverTime: STARTED_AT, deadlineAt: DEADLINE_AT, isFinished: false };
const finishedState = { ...openState, isFinished: true };
const owner = { userId: currentPerson.id, orgId: school.id };
const identity = { ...owner, examId: classExam.id };
const adapters = createFakeAdapters();
const sitting = buildSitting(40);
const { attemptId } = sitting;

const getAttempt = () => useExamAttemptStore.getState()[attemptId];

const answerQuestions = async (fromIndex, toIndex) => {
  for (let index = fromIndex; index < toIndex; index += 1) {
    await recordAnswer(adapters, attemptId, index, 1);
  }
};

beforeEach(async () => {
  await AsyncStorage.clear();
  useSessionStore.setState(owner);
  useExamAttemptStore.setState({}, true);
  await storeSitting(adapters, identity, sitting);
});

test('25 dropped saves survive a restart as unsent, and go with the finish', async () => {
  const earlyCalls = installFakeApi({ [SAVE]: openState });
  await answerQuestions(0, 15);
  installFakeApi({});
  await answerQuestions(15, 40);

  useExamAttemptStore.setState({}, true);
  await restoreAttempts(owner);
  expect(listUnsentChanges(getAttempt())).toHaveLength(25);
  const lateCalls = installFakeApi({ [FINISH]: finishedState });
  await endAttempt(adapters, attemptId, 'submitted');

  const changes = [...earlyCalls, ...lateCalls].flatMap(call => call.body.changes);
  expect(changes.map(change => change.questionIndex)).toEqual(sitting.questionOrder);
  expect(await hasUnsentWork(owner.userId)).toBe(false);
});

test('an answer changed during its save is sent next, with a higher sequence', async () => {
  const calls = installFakeApi({
    [SAVE]: async () => {
      if (calls.length === 1) await recordAnswer(adapters, attemptId, 0, 0);
      return openState;
    },
  });

  await recordAnswer(adapters, attemptId, 0, 1);

  const [first, second] = calls.map(call => call.body.changes[0]);
  expect(second.choiceIndex).toBe(0);
  expect(second.sequence).toBeGreaterThan(first.sequence);
});

test('resuming keeps unsent answers and adds those of another device', async () => {
  installFakeApi({});
  await answerQuestions(0, 1);
  const answers = [-1, 0, ...sitting.answers.slice(2)];
  const answerSequences = [0, 500, ...sitting.answerSequences.slice(2)];

  await storeSitting(adapters, identity, { ...sitting, answers, answerSequences });

  expect(getAttempt().answers.slice(0, 2)).toEqual([1, 0]);
});

test('a personal deadline is submitted at once', async () => {
  installFakeApi({ [FINISH]: finishedState });

  await endAttempt(adapters, attemptId, 'timeout');

  expect(getAttempt().isSettled).toBe(true);
});

describe('when the exam closes', () => {
  beforeEach(async () => {
    useExamAttemptStore.setState({}, true);
    await storeSitting(adapters, identity, { ...sitting, isDeadlineShared: true });
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
  });

  afterEach(() => {
    jest.useRealTimers();
    Math.random.mockRestore();
  });

  test('an unsent answer is sent at once', async () => {
    installFakeApi({});
    await answerQuestions(0, 1);
    const calls = installFakeApi({ [FINISH]: finishedState });

    void endAttempt(adapters, attemptId, 'timeout');
    await jest.advanceTimersByTimeAsync(0);

    expect(calls).toHaveLength(1);
  });

  test('a fully sent attempt delays its request', async () => {
    const calls = installFakeApi({ [FINISH]: finishedState });

    void endAttempt(adapters, attemptId, 'timeout');
    await jest.advanceTimersByTimeAsync(19_000);

    expect(calls).toEqual([]);
  });

  test('the attempt reopens when the teacher has added time', async () => {
    installFakeApi({ [FINISH]: { ...openState, deadlineAt: '2027-01-11T02:45:00Z' } });

    void endAttempt(adapters, attemptId, 'timeout');
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getAttempt()).toMatchObject({
      ending: null,
      deadlineMs: Date.parse('2027-01-11T02:45:00Z'),
    });
  });
});

test('an attempt of a deleted exam is erased from the device', async () => {
  installFakeApi({ [SAVE]: () => Promise.reject(createRefusal(404, 'not_found')) });

  await syncAttempt(adapters, attemptId);

  expect(await hasUnsentWork(owner.userId)).toBe(false);
});

test('nothing is sent after the student signs out', async () => {
  const calls = installFakeApi({ [SAVE]: openState });
  useSessionStore.setState(SIGNED_OUT);

  await syncAttempt(adapters, attemptId);

  expect(calls).toEqual([]);
});
