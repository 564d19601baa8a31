import { useTranslation } from 'react-i18next';

import { TextPromptSheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useClientId } from '@/hooks/forms/useClientId';
import { createApiKeyMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { zApiKeyCreate } from '@/services/api/generated/zod.gen';

interface NewApiKeySheetProps {
  onCreated: (secret: string) => void;
  onClose: () => void;
}

/** Mount it for one key at a time. */
export const NewApiKeySheet = ({ onCreated, onClose }: NewApiKeySheetProps) => {
  const { t } = useTranslation('integrations');
  const { orgId } = useMembership();
  const id = useClientId();
  const create = useApiMutation({
    ...createApiKeyMutation(),
    onSuccess: ({ secret }) => onCreated(secret),
  });

  return (
    <TextPromptSheet
      title={t('create')}
      label={t('systemName')}
      confirmLabel={t('confirmCreate')}
      schema={zApiKeyCreate.shape.name}
      isOpen
      isBusy={create.isPending}
      onClose={onClose}
      onSubmit={name => create.mutate({ path: { orgId }, body: { id, name } })}
    />
  );
};
