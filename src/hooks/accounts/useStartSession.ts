import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useAdapters } from '@/hooks/app/useServices';
import type { Refusal } from '@/services/api/errors';
import type { SessionGrant } from '@/services/api/generated/types.gen';
import { getDeviceId, startSession } from '@/services/session';

/** A mutation for any route that exchanges a form's values for a session. */
export const useStartSession = <Values>(
  requestGrant: (body: Values & { deviceId: string }) => Promise<{ data: SessionGrant }>,
  showRefusal: (refusal: Refusal, message: string) => boolean
) => {
  const adapters = useAdapters();

  return useApiMutation({
    mutationFn: async (values: Values) => {
      const { data: grant } = await requestGrant({ ...values, deviceId: await getDeviceId() });
      await startSession(adapters, grant);
    },
    showRefusal,
    invalidatesQueries: false,
  });
};
