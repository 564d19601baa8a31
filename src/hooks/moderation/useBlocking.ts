import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import {
  blockMemberMutation,
  unblockMemberMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { askConfirmation, showToast } from '@/store/feedback';

export const useBlocking = () => {
  const { t } = useTranslation('chat');
  const { orgId } = useMembership();
  const block = useApiMutation({
    ...blockMemberMutation(),
    onSuccess: () => showToast({ kind: 'success', message: t('block.blocked') }),
  });
  const unblock = useApiMutation({
    ...unblockMemberMutation(),
    onSuccess: () => showToast({ kind: 'success', message: t('block.unblocked') }),
  });

  return {
    confirmBlock: async (person: { id: string; displayName: string }) => {
      const isConfirmed = await askConfirmation({
        title: t('block.title', { name: person.displayName }),
        message: t('block.message'),
        confirmLabel: t('block.action'),
        isDestructive: true,
      });
      if (isConfirmed) block.mutate({ path: { orgId, userId: person.id } });
    },
    unblockPerson: (userId: string) => unblock.mutate({ path: { orgId, userId } }),
  };
};
