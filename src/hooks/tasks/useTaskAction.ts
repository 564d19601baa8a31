import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import {
  applyTaskActionMutation,
  getTaskOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { TaskActionRequest } from '@/services/api/generated/types.gen';
import { playLightHaptic } from '@/utils/haptics';

/** Starts, submits, decides or comments. A repeat of an unconfirmed request keeps its event id. */
export const useTaskAction = (taskId: string, onSuccess?: (sent: TaskActionRequest) => void) => {
  const queryClient = useQueryClient();
  const path = { orgId: useMembership().orgId, taskId };
  const { queryKey } = getTaskOptions({ path });
  const unconfirmedEventIds = useRef(new Map<string, string>());

  const mutation = useApiMutation({
    ...applyTaskActionMutation(),
    onSuccess: (task, { body }) => {
      playLightHaptic();
      unconfirmedEventIds.current.clear();
      queryClient.setQueryData(queryKey, task);
      onSuccess?.(body);
    },
    // Someone else may have moved the task on.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });

  const applyAction = (request: Omit<TaskActionRequest, 'id'>) => {
    const requestKey = JSON.stringify(request);
    const id = unconfirmedEventIds.current.get(requestKey) ?? randomUUID();
    unconfirmedEventIds.current.set(requestKey, id);
    mutation.mutate({ path, body: { id, ...request } });
  };

  return { isPending: mutation.isPending, applyAction };
};
