import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { recordCheckInPosition } from '@/services/api/generated/sdk.gen';

import { getStateQueryOptions } from './useCheckInQueries';
import { useIsForeground } from './useIsForeground';

export const POSITION_INTERVAL_MS = 5 * 60_000;

/** Sends the position during an open session: on resume, and then every 5 minutes. */
export const usePositionRecording = () => {
  const { orgId } = useMembership();
  const { locationProvider } = useAdapters();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const canSend = useIsForeground() && isOnline;
  const [hasFailed, setHasFailed] = useState(false);
  // Disabled, so that the invalidation after every write in the app does not refetch it.
  const { data } = useQuery({ ...getStateQueryOptions(orgId), enabled: false });
  const sessionId = data?.openSession?.id;

  const sendPosition = useEffectEvent(async () => {
    try {
      const { lat, lng } = await locationProvider.getFix();
      const request = { path: { orgId }, body: { lat, lng } };
      const response = await recordCheckInPosition({ ...request, throwOnError: true });
      const { queryKey } = getStateQueryOptions(orgId);
      // A check-out that finished meanwhile is newer than this response.
      if (queryClient.getQueryData(queryKey)?.openSession)
        queryClient.setQueryData(queryKey, response.data);
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  });

  useEffect(() => {
    if (canSend) void queryClient.prefetchQuery(getStateQueryOptions(orgId));
  }, [canSend, orgId, queryClient]);

  useEffect(() => {
    if (!canSend || !sessionId) return;
    const firstTimer = setTimeout(() => sendPosition());
    const intervalTimer = setInterval(() => sendPosition(), POSITION_INTERVAL_MS);
    return () => {
      clearTimeout(firstTimer);
      clearInterval(intervalTimer);
    };
  }, [canSend, sessionId]);

  if (!sessionId) return 'off';
  return hasFailed || !isOnline ? 'paused' : 'recording';
};
