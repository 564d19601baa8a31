import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions } from '@tanstack/react-query';

import { useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { getUnsentKey, listKeysWithPrefix } from '@/services/userStorage';

import { getDraftName, type ContentItemDraft } from './contentItemForm';
import { DEVICE_QUERY } from './useLessonDownloads';

/** The drafts that the item editor has stored on this device with `useDraft`. */
export const useUnsavedItemsQuery = () => {
  const { userId, orgId } = useMembership();
  const keyPrefix = getUnsentKey(userId, `draft:${orgId}:${getDraftName('')}`);
  const options = queryOptions({
    queryKey: ['unsavedContentItems'],
    queryFn: async (): Promise<ContentItemDraft[]> => {
      const entries = await AsyncStorage.multiGet(await listKeysWithPrefix(keyPrefix));
      return entries.flatMap(([, json]) => (json ? [JSON.parse(json)] : []));
    },
    ...DEVICE_QUERY,
  });
  return useApiQuery(options);
};
