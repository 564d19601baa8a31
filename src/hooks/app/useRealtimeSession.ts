import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshOrganisations } from '@/services/session';
import { useSessionStore } from '@/store/session';

import { useServices } from './useServices';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the socket open for the current organisation, and follows events that affect many screens. */
export const useRealtimeSession = () => {
  const { realtime } = useServices();
  const queryClient = useQueryClient();
  const token = useSessionStore(session => session.token);
  const orgId = useSessionStore(session => session.orgId);

  useEffect(() => {
    if (token && orgId) return realtime.open({ token, orgId });
  }, [orgId, realtime, token]);

  useSocketEvent('connect', () => void refreshOrganisations());
  useSocketEvent('classwork:deleted', () => void queryClient.invalidateQueries());
  useSocketEvent('membership:changed', async () => {
    await refreshOrganisations();
    await queryClient.invalidateQueries();
  });
};
