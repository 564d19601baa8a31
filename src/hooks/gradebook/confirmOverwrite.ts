import { t } from 'i18next';

import { askConfirmation } from '@/store/feedback';

/** A field that the teacher edited, with the value that someone else has saved since. */
export interface Conflict {
  label: string;
  storedText: string;
}

export const confirmOverwrite = (message: string, conflicts: Conflict[]) => {
  const lines = conflicts.map(
    ({ label, storedText }) => `• ${label}: ${storedText || t('gradebook:conflict.blank')}`
  );
  return askConfirmation({
    title: t('gradebook:entry.replaceQuestion'),
    message: [message, '', ...lines].join('\n'),
    confirmLabel: t('gradebook:conflict.keepMine'),
  });
};
