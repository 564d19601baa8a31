import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { Badge, Button, IconTile, ListRow } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { revokeApiKeyMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ApiKeySummary } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';

const STATUS_TONES = { active: 'green', suspended: 'amber', revoked: 'gray' } as const;

export const ApiKeyRow = ({ apiKey }: { apiKey: ApiKeySummary }) => {
  const { t } = useTranslation('integrations');
  const { orgId } = useMembership();
  const { formatDayAndTime } = useDateFormatter();
  const revocation = useApiMutation(revokeApiKeyMutation());
  const { id, name, status, lastUsedAt, secretSuffix } = apiKey;
  const usage = lastUsedAt ? t('lastUsed', { time: formatDayAndTime(lastUsedAt) }) : t('neverUsed');

  const confirmRevocation = async () => {
    const isConfirmed = await askConfirmation({
      title: t('revoke.title', { name }),
      message: t('revoke.message'),
      confirmLabel: t('revoke.action'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate({ path: { orgId, keyId: id } });
  };

  return (
    <ListRow
      title={name}
      subtitle={`${status === 'suspended' ? t('suspended') : `•••• ${secretSuffix}`}\n${usage}`}
      leading={<IconTile icon={KeyRound} tone={STATUS_TONES[status]} />}
      actions={
        status === 'revoked' ? (
          <Badge label={t('revoked')} />
        ) : (
          <Button
            variant="danger"
            isCompact
            label={t('revoke.action')}
            isBusy={revocation.isPending}
            onPress={confirmRevocation}
          />
        )
      }
    />
  );
};
