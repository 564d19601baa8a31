import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';
import { t } from 'i18next';

import { getErrorMessage, getRefusal, type Refusal } from '@/services/api/errors';
import { showToast } from '@/store/feedback';

const APP_WIDE_ERROR_CODES = ['unauthenticated', 'access_lost'];

interface MutationBehaviour {
  /** Returns true when it has shown the refusal itself, such as beside a field. */
  showRefusal?: (refusal: Refusal, message: string) => boolean;
  /** Set to false for a frequent write that updates the cache itself, or changes no query. */
  invalidatesQueries?: boolean;
}

/**
 * A write. Success marks every query stale: the focused screen refetches now, and the others when
 * they are next focused. A failure shows its message, with Retry when a retry may cure it.
 * Put `onSuccess` in `options`, not in `mutate`, so that it also runs after a retry.
 */
export const useApiMutation = <Data, Error, Variables = void, Context = unknown>(
  options: UseMutationOptions<Data, Error, Variables, Context> & MutationBehaviour
) => {
  const queryClient = useQueryClient();
  const { showRefusal, invalidatesQueries = true, ...mutationOptions } = options;

  const reportFailure = (error: Error, retry: () => void) => {
    const refusal = getRefusal(error);
    const message = getErrorMessage(error);
    if (!refusal) {
      const action = { label: t('retry'), onPress: retry };
      showToast({ kind: 'error', message, action, isRetry: true });
    } else if (!APP_WIDE_ERROR_CODES.includes(refusal.code) && !showRefusal?.(refusal, message)) {
      showToast({ kind: 'error', message });
    }
  };

  const mutation = useMutation<Data, Error, Variables, Context>({
    ...mutationOptions,
    onSuccess: async (...result) => {
      await options.onSuccess?.(...result);
      if (invalidatesQueries) void queryClient.invalidateQueries();
    },
    onError: (error, variables, ...context): unknown => {
      reportFailure(error, () => mutation.mutate(variables));
      return options.onError?.(error, variables, ...context);
    },
  });
  return mutation;
};
