import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';

import { askConfirmation } from '@/store/feedback';

export const confirmDiscard = () =>
  askConfirmation({
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    isDestructive: true,
  });

/** Asks before leaving a screen with unsaved changes. Call the result before leaving after a save. */
export const useDiscardGuard = (hasUnsavedChanges: boolean) => {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowLeave() {
    isLeaveAllowed.current = true;
  };
};
