import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { useSessionStore } from '@/store/session';

import { getRefusal } from './api/errors';
import { saveLessonProgress } from './api/generated/sdk.gen';
import { updateDownloadedProgress, type MemberScope } from './lessonDownloads';
import { getUnsentKey, listKeysWithPrefix } from './userStorage';

export interface StudyPosition {
  fraction: number;
  isFinished: boolean;
}

interface PendingProgress extends StudyPosition {
  itemId: string;
  recordedAt: number;
}

const getKeyPrefix = ({ userId, orgId }: MemberScope) =>
  getUnsentKey(userId, `lessonProgress:${orgId}:`);

const isSignedIn = (scope: MemberScope) => useSessionStore.getState().userId === scope.userId;

/** Resolves to false when the save must be sent again later. */
const sendProgress = async (orgId: string, pending: PendingProgress) => {
  const { itemId, fraction, isFinished, recordedAt } = pending;
  const ageSeconds = Math.max(0, Math.floor((Date.now() - recordedAt) / 1000));
  try {
    await saveLessonProgress({
      path: { orgId, itemId },
      body: { fraction, isFinished, ageSeconds },
    });
    return true;
  } catch (error) {
    return getRefusal(error)?.status === 404;
  }
};

/** Resolves to the number of saves that have left the queue. */
export const sendPendingProgress = async (scope: MemberScope) => {
  let sentCount = 0;
  for (const key of await listKeysWithPrefix(getKeyPrefix(scope))) {
    const json = await AsyncStorage.getItem(key);
    if (!onlineManager.isOnline() || !isSignedIn(scope)) break;
    if (!json || !(await sendProgress(scope.orgId, JSON.parse(json)))) continue;
    // A newer position may have replaced this one during the request.
    if ((await AsyncStorage.getItem(key)) === json) await AsyncStorage.removeItem(key);
    sentCount += 1;
  }
  return sentCount;
};

/** Stores the position on the device. `sendPendingProgress` delivers it. */
export const queueProgress = async (
  scope: MemberScope,
  itemId: string,
  position: StudyPosition
) => {
  // A screen reports its last position as it unmounts, which may be after sign-out.
  if (!isSignedIn(scope)) return;
  // A finish has its own key, so that a later position cannot replace it.
  const key = `${getKeyPrefix(scope)}${itemId}:${position.isFinished ? 'finish' : 'position'}`;
  const pending: PendingProgress = { ...position, itemId, recordedAt: Date.now() };
  await AsyncStorage.setItem(key, JSON.stringify(pending));
  await updateDownloadedProgress(scope, itemId, position);
};
