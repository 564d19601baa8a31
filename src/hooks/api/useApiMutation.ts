import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';
import { t } from 'i18next';
import { useRef } from 'react';

import { getErrorMessage, getRefusal, type Refusal } from '@/services/api/errors';
import { getUserInputCount, showToast } from '@/store/feedback';

const APP_WIDE_ERROR_CODES = ['unauthenticated', 'access_lost'];

interface MutationBehaviour {
  /** Returns true when it has shown the refusal itself, such as beside a field. */
  showRefusal?: (refusal: Refusal, message: string) => boolean;
  /** Set to false for a frequent write that updates the cache itself, or changes no query. */
  invalidatesQueries?: boolean;
}

/**
 * A write. Success marks every query stale: the focused screen refetches now, and the others when
 * they are next focused. A failure shows its message, with Retry when a retry may cure it and
 * there has been no user input since the write began.
 * Put `onSuccess` in `options`, not in `mutate`, so that it also runs after a retry.
 */
export const useApiMutation = <Data, Error, Variables = void, Context = unknown>(
  options: UseMutationOptions<Data, Error, Variables, Context> & MutationBehaviour
) => {
  const queryClient = useQueryClient();
  const { showRefusal, invalidatesQueries = true, ...mutationOptions } = options;
  const latestWrite = useRef<{ variables: Variables; userInputCount: number }>(null);

  const areVariablesCurrent = (variables: Variables) =>
    latestWrite.current?.userInputCount === getUserInputCount() &&
    latestWrite.current.variables === variables;

  const reportFailure = (error: Error, variables: Variables) => {
    const refusal = getRefusal(error);
    const message = getErrorMessage(error);
    if (refusal) {
      const isShown =
        APP_WIDE_ERROR_CODES.includes(refusal.code) || showRefusal?.(refusal, message);
      if (!isShown) showToast({ kind: 'error', message });
    } else if (areVariablesCurrent(variables)) {
      const action = { label: t('retry'), onPress: () => mutation.mutate(variables) };
      showToast({ kind: 'error', message, action, isRetry: true });
    } else {
      showToast({ kind: 'error', message });
    }
  };

  const mutation = useMutation<Data, Error, Variables, Context>({
    ...mutationOptions,
    onMutate: (variables, context) => {
      latestWrite.current = { variables, userInputCount: getUserInputCount() };
      return options.onMutate?.(variables, context) as Context | Promise<Context>;
    },
    onSuccess: async (...result) => {
      await options.onSuccess?.(...result);
      if (invalidatesQueries) void queryClient.invalidateQueries();
    },
    onError: (error, variables, ...context): unknown => {
      reportFailure(error, variables);
      return options.onError?.(error, variables, ...context);
    },
  });
  return mutation;
};
