import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { JoinedOrganisation } from '@/services/api/generated/types.gen';

interface Session {
  /** Persisted in the secure store, not with the rest. */
  token: string | null;
  userId: string | null;
  orgId: string | null;
  /** Kept on the device, so that the app opens at once and offline. */
  organisations: JoinedOrganisation[];
}

export const SIGNED_OUT: Session = { token: null, userId: null, orgId: null, organisations: [] };

export const useSessionStore = create<Session>()(
  persist(() => SIGNED_OUT, {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ userId, orgId, organisations }) => ({ userId, orgId, organisations }),
    skipHydration: true,
  })
);

export const selectOrganisation = (session: Session) =>
  session.organisations.find(organisation => organisation.id === session.orgId);

/** Keeps `preferredOrgId` open while the user still belongs to it. */
export const setOrganisations = (
  organisations: JoinedOrganisation[],
  preferredOrgId = useSessionStore.getState().orgId
) => {
  const current = organisations.find(({ id }) => id === preferredOrgId) ?? organisations[0];
  useSessionStore.setState({ organisations, orgId: current?.id ?? null });
};

export const openOrganisation = (organisation: JoinedOrganisation) => {
  const others = useSessionStore
    .getState()
    .organisations.filter(({ id }) => id !== organisation.id);
  setOrganisations([...others, organisation], organisation.id);
};
