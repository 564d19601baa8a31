import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

import { useMembership } from '@/hooks/app/useMembership';
import { getUnsentKey } from '@/services/userStorage';

/**
 * Unsent input that survives a restart. `storedDraft` is what the device held at mount: undefined
 * while it loads, and null when there was none. A change to `Draft` must still read older drafts.
 */
export const useDraft = <Draft>(name: string) => {
  const { userId, orgId } = useMembership();
  const key = getUnsentKey(userId, `draft:${orgId}:${name}`);
  const [storedDraft, setStoredDraft] = useState<Draft | null>();

  useEffect(() => {
    void AsyncStorage.getItem(key).then(json => setStoredDraft(json ? JSON.parse(json) : null));
  }, [key]);

  /** Null removes the draft. */
  const saveDraft = useCallback(
    (draft: Draft | null) =>
      draft === null
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, JSON.stringify(draft)),
    [key]
  );

  return { storedDraft, saveDraft };
};
