import { create } from 'zustand';

import { isDeletedAccount } from '@/utils/text';

/** The partners of the user's direct conversations who have the app open. */
export const usePresenceStore = create<{ onlineIds: string[] }>(() => ({ onlineIds: [] }));

export const setOnlineIds = (onlineIds: string[]) => usePresenceStore.setState({ onlineIds });

/** `onlineIds` is up to one heartbeat old, so it can still hold a deleted account. */
export const useIsPartnerOnline = (partner: { id: string; displayName: string } | null) =>
  usePresenceStore(
    ({ onlineIds }) =>
      !!partner && onlineIds.includes(partner.id) && !isDeletedAccount(partner.displayName)
  );
