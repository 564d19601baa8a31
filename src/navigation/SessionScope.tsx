import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useMemo, useState, type ReactNode } from 'react';

import { MembershipContext } from '@/hooks/app/useMembership';
import type { JoinedOrganisation } from '@/services/api/generated/types.gen';
import { createQueryClient } from '@/services/api/queryClient';
import { createPersistOptions } from '@/services/api/queryPersistence';
import { selectOrganisation, useSessionStore } from '@/store/session';

import { RootNavigator } from './RootNavigator';
import { getSessionStage } from './routeTable';

const GuestScope = ({ children }: { children: ReactNode }) => {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
};

interface MemberScopeProps {
  userId: string;
  organisation: JoinedOrganisation;
  children: ReactNode;
}

const MemberScope = ({ userId, organisation, children }: MemberScopeProps) => {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(
      userId,
      organisation.id,
      () => useSessionStore.getState().userId === userId
    )
  );
  const membership = useMemo(() => ({ userId, organisation }), [userId, organisation]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // The restored data is drawn at once, and then refreshed however recent it is.
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      <MembershipContext value={membership}>{children}</MembershipContext>
    </PersistQueryClientProvider>
  );
};

/** Gives each login session and organisation its own query cache and navigation state. */
export const SessionScope = () => {
  const token = useSessionStore(session => session.token);
  const userId = useSessionStore(session => session.userId);
  const organisation = useSessionStore(selectOrganisation);
  const stage = getSessionStage(!!token, organisation);
  const key = [token, organisation?.id, stage].join();
  const navigator = <RootNavigator stage={stage} />;

  return userId && organisation ? (
    <MemberScope key={key} userId={userId} organisation={organisation}>
      {navigator}
    </MemberScope>
  ) : (
    <GuestScope key={key}>{navigator}</GuestScope>
  );
};
