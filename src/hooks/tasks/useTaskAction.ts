import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import {
  applyTaskActionMutation,
  getTaskOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { TaskActionRequest } from '@/services/api/generated/types.gen';
import { playLightHaptic } from '@/utils/haptics';

/** Starts, submits, decides or comments. Until one succeeds, repeats share an event id. */
export const useTaskAction = (taskId: string, onSuccess?: () => void) => {
  const queryClient = useQueryClient();
  const path = { orgId: useMembership().orgId, taskId };
  const { queryKey } = getTaskOptions({ path });
  const [eventId, setEventId] = useState(() => randomUUID());

  const mutation = useApiMutation({
    ...applyTaskActionMutation(),
    onSuccess: task => {
      playLightHaptic();
      setEventId(randomUUID());
      queryClient.setQueryData(queryKey, task);
      onSuccess?.();
    },
    // Someone else may have moved the task on.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });

  return {
    isPending: mutation.isPending,
    applyAction: (request: Omit<TaskActionRequest, 'id'>) =>
      mutation.mutate({ path, body: { id: eventId, ...request } }),
  };
};
