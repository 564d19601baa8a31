import { isCancel } from 'axios';

import type { Adapters } from '@/adapters';
import { refreshOrganisations, expireSession } from '@/services/session';
import { showToast } from '@/store/feedback';
import { HOME_PATH, openPath } from '@/store/pendingLink';

import { getErrorMessage, getRefusal } from './errors';

/** The app-wide reaction to a failed call: 401 signs out, 403 returns to Home, faults are reported. */
export const handleApiFailure = (adapters: Adapters, error: unknown) => {
  const refusal = getRefusal(error);
  if (refusal?.code === 'unauthenticated') {
    void expireSession(adapters);
  } else if (refusal?.code === 'access_lost') {
    showToast({ kind: 'error', message: getErrorMessage(error) });
    openPath(HOME_PATH);
    void refreshOrganisations();
  } else if (!refusal && !isCancel(error) && error instanceof Error) {
    // A new error, because an axios error carries the request's token and body.
    adapters.crashReporter.recordError(new Error(`API call failed: ${error.message}`));
  }
};
