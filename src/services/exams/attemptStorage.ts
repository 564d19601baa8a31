import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '@/adapters';
import type { ExamSitting, RichTextImage } from '@/services/api/generated/types.gen';
import { downloadToPath } from '@/services/fileTransfers';
import { getUnsentKey, getUserDirectory, listKeysWithPrefix } from '@/services/userStorage';
import { useExamAttemptStore, type LocalAttempt } from '@/store/examAttempts';
import { useSessionStore } from '@/store/session';
import { restoreClock } from '@/utils/examClock';

export type AttemptOwner = Pick<LocalAttempt, 'userId' | 'orgId'>;

const getKeyPrefix = ({ userId, orgId }: AttemptOwner) =>
  getUnsentKey(userId, `exam-attempt:${orgId}:`);

const getDirectory = (userId: string, attemptId: string) =>
  `${getUserDirectory(userId)}/exam-${attemptId}`;

const getSittingPath = (userId: string, attemptId: string) =>
  `${getDirectory(userId, attemptId)}/sitting.json`;

const isCurrentOwner = ({ userId, orgId }: AttemptOwner) => {
  const session = useSessionStore.getState();
  return session.userId === userId && session.orgId === orgId;
};

export const findUnsettledAttempt = (attemptId: string) => {
  const attempt = useExamAttemptStore.getState()[attemptId];
  return attempt && !attempt.isSettled && isCurrentOwner(attempt) ? attempt : undefined;
};

export const storeAttempt = (attempt: LocalAttempt) => {
  useExamAttemptStore.setState({ [attempt.id]: attempt });
  return AsyncStorage.setItem(getKeyPrefix(attempt) + attempt.id, JSON.stringify(attempt));
};

export const updateAttempt = async (
  attemptId: string,
  buildChanges: (attempt: LocalAttempt) => Partial<LocalAttempt>
) => {
  const attempt = findUnsettledAttempt(attemptId);
  if (attempt) await storeAttempt({ ...attempt, ...buildChanges(attempt) });
};

/** Erases the attempt from the device. It stays in memory, so that its screen can move on. */
export const settleAttempt = async ({ fileStore }: Adapters, attempt: LocalAttempt) => {
  useExamAttemptStore.setState({ [attempt.id]: { ...attempt, isSettled: true } });
  await AsyncStorage.removeItem(getKeyPrefix(attempt) + attempt.id);
  await fileStore.deleteDirectory(getDirectory(attempt.userId, attempt.id));
};

/** Loads `owner`'s attempts from the device into the store. */
export const restoreAttempts = async (owner: AttemptOwner) => {
  const entries = await AsyncStorage.multiGet(await listKeysWithPrefix(getKeyPrefix(owner)));
  for (const [, json] of entries) {
    if (!json || !isCurrentOwner(owner)) continue;
    const attempt: LocalAttempt = JSON.parse(json);
    await storeAttempt({ ...attempt, clock: restoreClock(attempt.clock) });
  }
};

export const writeSitting = ({ fileStore }: Adapters, userId: string, sitting: ExamSitting) =>
  fileStore.writeFile(getSittingPath(userId, sitting.attemptId), JSON.stringify(sitting), 'utf8');

export const readSitting = async ({ fileStore }: Adapters, userId: string, attemptId: string) =>
  JSON.parse(await fileStore.readText(getSittingPath(userId, attemptId))) as ExamSitting;

/** Downloads the missing `images`. Returns the URIs of those that the device now has, by file id. */
export const downloadImages = async (
  adapters: Adapters,
  { userId, attemptId }: { userId: string; attemptId: string },
  images: RichTextImage[]
) => {
  const downloadImage = async ({ fileId, url }: RichTextImage) => {
    const path = `${getDirectory(userId, attemptId)}/${fileId}`;
    if ((await adapters.fileStore.getSize(path)) === null) {
      await downloadToPath(adapters, { url, path });
    }
    return [fileId, await adapters.fileStore.getUri(path)] as const;
  };
  const results = await Promise.allSettled(images.map(downloadImage));
  return Object.fromEntries(
    results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []))
  );
};
