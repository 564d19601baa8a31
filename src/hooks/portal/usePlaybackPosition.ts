import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useRef, useState } from 'react';

import { useMembership } from '@/hooks/app/useMembership';
import { getUserKey } from '@/services/userStorage';

const SAVE_INTERVAL_SECONDS = 2;
// Stopping this near the end counts as finishing.
const END_MARGIN_SECONDS = 3;

/** Where the user stopped playing `sourceId` on this phone. `startSeconds` is undefined while it loads. */
export const usePlaybackPosition = (sourceId: string) => {
  const key = getUserKey(useMembership().userId, `playback:${sourceId}`);
  const [startSeconds, setStartSeconds] = useState<number>();
  const savedSeconds = useRef(0);

  useEffect(() => {
    void AsyncStorage.getItem(key).then(stored => setStartSeconds(Number(stored)));
  }, [key]);

  const clearPosition = () => void AsyncStorage.removeItem(key);

  const savePosition = (positionSeconds: number, durationSeconds: number) => {
    if (Math.abs(positionSeconds - savedSeconds.current) < SAVE_INTERVAL_SECONDS) return;
    savedSeconds.current = positionSeconds;
    if (positionSeconds > durationSeconds - END_MARGIN_SECONDS) return clearPosition();
    void AsyncStorage.setItem(key, String(positionSeconds));
  };

  return { startSeconds, savePosition, clearPosition };
};
