import { create } from 'zustand';

/** The partners of the user's direct conversations who have the app open. */
export const usePresenceStore = create<{ onlineIds: string[] }>(() => ({ onlineIds: [] }));

export const setOnlineIds = (onlineIds: string[]) => usePresenceStore.setState({ onlineIds });

export const useIsPartnerOnline = (userId: string | undefined) =>
  usePresenceStore(({ onlineIds }) => userId !== undefined && onlineIds.includes(userId));
