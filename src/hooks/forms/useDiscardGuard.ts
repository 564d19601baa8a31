import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { askConfirmation } from '@/store/feedback';

/** Asks before leaving a screen with unsaved changes. Call the result before leaving after a save. */
export const useDiscardGuard = (hasUnsavedChanges: boolean) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  const confirmDiscard = () =>
    askConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowLeave() {
    isLeaveAllowed.current = true;
  };
};
