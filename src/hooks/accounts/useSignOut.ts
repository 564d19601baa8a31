import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/hooks/app/useServices';
import { endSession } from '@/services/session';
import { hasUnsentWork } from '@/services/userStorage';
import { askConfirmation } from '@/store/feedback';
import { useSessionStore } from '@/store/session';

export const useSignOut = () => {
  const { t } = useTranslation('accounts');
  const adapters = useAdapters();

  return async () => {
    const { userId } = useSessionStore.getState();
    if (!userId) return;
    const isConfirmed = await askConfirmation({
      title: t('signOut.title'),
      message: (await hasUnsentWork(userId)) ? t('signOut.unsentWork') : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await endSession(adapters, userId);
  };
};
