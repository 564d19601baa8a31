import type { Adapters } from '@/adapters';
import { getRefusal } from '@/services/api/errors';
import { finishExamAttempt, saveExamAnswers } from '@/services/api/generated/sdk.gen';
import type { ExamAttemptState, ExamSitting } from '@/services/api/generated/types.gen';
import { listUnsentChanges, type LocalAttempt } from '@/store/examAttempts';
import { anchorClock, getRemainingSeconds, getServerTime } from '@/utils/examClock';

import {
  findUnsettledAttempt,
  settleAttempt,
  storeAttempt,
  updateAttempt,
  writeSitting,
  type AttemptOwner,
} from './attemptStorage';

// Within the server's grace period of 60 s.
const MAX_TIMEOUT_JITTER_MS = 40_000;

const syncingIds = new Set<string>();

const readTiming = (state: ExamAttemptState, latencyMs = 0) => ({
  clock: anchorClock(Date.parse(state.serverTime) + latencyMs),
  deadlineMs: Date.parse(state.deadlineAt),
});

/** Puts a started or resumed attempt on the device. Local answers that are newer stay. */
export const storeSitting = async (
  adapters: Adapters,
  identity: AttemptOwner & { examId: string },
  sitting: ExamSitting
) => {
  const timing = readTiming(sitting);
  await writeSitting(adapters, identity.userId, sitting);
  const local = findUnsettledAttempt(sitting.attemptId);
  const sentSequences = sitting.answerSequences;
  const answers = [...sitting.answers];
  const sequences = [...sentSequences];
  for (const change of local ? listUnsentChanges({ ...local, sentSequences }) : []) {
    answers[change.questionIndex] = change.choiceIndex;
    sequences[change.questionIndex] = change.sequence;
  }
  await storeAttempt({
    ...identity,
    id: sitting.attemptId,
    startedMs: Date.parse(sitting.startedAt),
    isDeadlineShared: sitting.isDeadlineShared,
    flaggedIndexes: [],
    position: 0,
    ending: null,
    hasSyncFailed: false,
    isSettled: false,
    ...local,
    ...timing,
    answers,
    sequences,
    sentSequences,
  });
};

/** Sends the unsent answers, and the ending if there is one. Returns whether it is finished. */
const sendAttempt = async (attempt: LocalAttempt) => {
  const path = { orgId: attempt.orgId, attemptId: attempt.id };
  const changes = listUnsentChanges(attempt);
  const isTimeout = attempt.ending === 'timeout';
  const sentAtMs = performance.now();
  const { data: state } = attempt.ending
    ? await finishExamAttempt({ path, body: { changes, isTimeout } })
    : await saveExamAnswers({ path, body: { changes } });
  await updateAttempt(attempt.id, current => ({
    ...readTiming(state, (performance.now() - sentAtMs) / 2),
    sentSequences: attempt.sequences,
    hasSyncFailed: false,
    // The server keeps a timed-out attempt open when the teacher has added time.
    ending: isTimeout && !state.isFinished ? null : current.ending,
  }));
  return state.isFinished;
};

const sendUntilCurrent = async (adapters: Adapters, attempt: LocalAttempt): Promise<void> => {
  const isFinished = await sendAttempt(attempt);
  const current = findUnsettledAttempt(attempt.id);
  if (!current) return;
  if (listUnsentChanges(current).length > 0 || (current.ending && !isFinished)) {
    return sendUntilCurrent(adapters, current);
  }
  if (isFinished) await settleAttempt(adapters, current);
};

/** Brings the server up to date and re-anchors the clock, one request at a time. */
export const syncAttempt = async (adapters: Adapters, attemptId: string) => {
  const attempt = findUnsettledAttempt(attemptId);
  if (!attempt || syncingIds.has(attemptId)) return;
  syncingIds.add(attemptId);
  try {
    await sendUntilCurrent(adapters, attempt);
  } catch (error) {
    const isExamDeleted = getRefusal(error)?.status === 404;
    if (isExamDeleted) await settleAttempt(adapters, attempt);
    else await updateAttempt(attemptId, () => ({ hasSyncFailed: true }));
  } finally {
    syncingIds.delete(attemptId);
  }
};

const replaceAt = (values: number[], index: number, value: number) =>
  values.map((other, otherIndex) => (otherIndex === index ? value : other));

/** Milliseconds into the attempt, so that changes from two devices are ordered too. */
const getNextSequence = ({ clock, startedMs, sequences }: LocalAttempt) =>
  Math.max(Math.round(getServerTime(clock) - startedMs), Math.max(...sequences) + 1);

export const recordAnswer = async (
  adapters: Adapters,
  attemptId: string,
  questionIndex: number,
  choiceIndex: number
) => {
  const attempt = findUnsettledAttempt(attemptId);
  if (!attempt || attempt.ending) return;
  if (getRemainingSeconds(attempt.clock, attempt.deadlineMs) === 0) return;
  const stored = storeAttempt({
    ...attempt,
    answers: replaceAt(attempt.answers, questionIndex, choiceIndex),
    sequences: replaceAt(attempt.sequences, questionIndex, getNextSequence(attempt)),
  });
  // A full disk must not keep the answer from the server.
  await stored.finally(() => syncAttempt(adapters, attemptId));
};

/** When an exam closes, its phones time out together. Those with nothing unsent can wait. */
const waitForJitter = async (attemptId: string) => {
  const attempt = findUnsettledAttempt(attemptId);
  if (attempt?.ending !== 'timeout' || !attempt.isDeadlineShared) return;
  if (listUnsentChanges(attempt).length > 0) return;
  await new Promise(resolve => setTimeout(resolve, Math.random() * MAX_TIMEOUT_JITTER_MS));
};

export const endAttempt = (adapters: Adapters, attemptId: string, ending: LocalAttempt['ending']) =>
  updateAttempt(attemptId, attempt => ({ ending: attempt.ending ?? ending }))
    .then(() => waitForJitter(attemptId))
    .finally(() => syncAttempt(adapters, attemptId));
