import { create } from 'zustand';

import type { ExamClock } from '@/utils/examClock';

/** An attempt as this device knows it. The arrays are in the original question order. */
export interface LocalAttempt {
  id: string;
  userId: string;
  orgId: string;
  /** The class exam's id, or the past exam's item id. */
  examId: string;
  startedMs: number;
  deadlineMs: number;
  isDeadlineShared: boolean;
  clock: ExamClock;
  answers: number[];
  sequences: number[];
  /** What the server has acknowledged. An answer with a higher sequence is unsent. */
  sentSequences: number[];
  flaggedIndexes: number[];
  /** The shown question, as an index into the display order. */
  position: number;
  /** Why the attempt ended on this device. The server may not know yet. */
  ending: 'submitted' | 'timeout' | null;
  hasSyncFailed: boolean;
  /** The server has finished the attempt, and the device has nothing left to send. */
  isSettled: boolean;
}

/** The open membership's attempts, by id. */
export const useExamAttemptStore = create<Record<string, LocalAttempt>>(() => ({}));

export const listUnsettledAttempts = (attempts = useExamAttemptStore.getState()) =>
  Object.values(attempts).filter(attempt => !attempt.isSettled);

export const listUnsentChanges = (
  attempt: Pick<LocalAttempt, 'answers' | 'sequences' | 'sentSequences'>
) =>
  attempt.answers
    .map((choiceIndex, questionIndex) => ({
      questionIndex,
      choiceIndex,
      sequence: attempt.sequences[questionIndex] ?? 0,
    }))
    .filter(change => change.sequence > (attempt.sentSequences[change.questionIndex] ?? 0));
