import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useMembership } from '@/hooks/app/useMembership';
import { endCheckInMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { startCheckIn } from '@/services/api/generated/sdk.gen';
import type { CheckInState } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';
import { playLightHaptic } from '@/utils/haptics';

import { getStateQueryOptions } from './useCheckInQueries';
import type { LocationProblem, useLivePosition } from './useLivePosition';

export type CheckInRefusal = LocationProblem | 'outside' | 'inaccurate' | 'offline';

const REFUSALS_BY_CODE: Record<string, CheckInRefusal> = {
  outside_allowed_area: 'outside',
  location_inaccurate: 'inaccurate',
};

export const useCheckInActions = ({ requestFix }: ReturnType<typeof useLivePosition>) => {
  const { t } = useTranslation('checkIn');
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [refusal, setRefusal] = useState<CheckInRefusal | null>(null);
  const isStarting = useRef(false);

  const storeState = (state: CheckInState) => {
    playLightHaptic();
    queryClient.setQueryData(getStateQueryOptions(orgId).queryKey, state);
  };

  const start = useApiMutation({
    // The fix is part of the mutation, so that Retry never sends an old position.
    mutationFn: async (id: string) => {
      const fix = await requestFix();
      if (typeof fix === 'string') return fix;
      return (await startCheckIn({ path: { orgId }, body: { id, ...fix }, throwOnError: true }))
        .data;
    },
    onSuccess: result => (typeof result === 'string' ? setRefusal(result) : storeState(result)),
    onSettled: () => (isStarting.current = false),
    showRefusal: ({ code }) => {
      // The zone or the open session is not what the screen showed.
      void queryClient.invalidateQueries();
      setRefusal(REFUSALS_BY_CODE[code] ?? null);
      return code in REFUSALS_BY_CODE;
    },
  });
  const end = useApiMutation({ ...endCheckInMutation(), onSuccess: storeState });

  const checkIn = () => {
    setRefusal(isOnline ? null : 'offline');
    if (!isOnline || isStarting.current) return;
    isStarting.current = true;
    start.mutate(randomUUID());
  };

  const checkOut = async () => {
    const confirmation = { title: t('confirmCheckOut'), confirmLabel: t('checkOut') };
    if (await askConfirmation(confirmation)) end.mutate({ path: { orgId } });
  };

  return {
    refusal: refusal === 'offline' && isOnline ? null : refusal,
    isBusy: start.isPending || end.isPending,
    checkIn,
    checkOut,
  };
};
