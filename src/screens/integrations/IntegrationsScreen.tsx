import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiKeyRow } from '@/components/integrations/ApiKeyRow';
import { NewApiKeySheet } from '@/components/integrations/NewApiKeySheet';
import { SecretCard } from '@/components/integrations/SecretCard';
import {
  Card,
  Column,
  EmptyState,
  FloatingButton,
  IconTile,
  PaginatedList,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { listApiKeysOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export const IntegrationsScreen = () => {
  const { t } = useTranslation('integrations');
  const { orgId } = useMembership();
  const { apiUrl } = useAdapters();
  const query = useApiQuery({ ...listApiKeysOptions({ path: { orgId } }), staleTime: 0 });
  const [isCreating, setIsCreating] = useState(false);
  const [secret, setSecret] = useState<string | null>(null);
  const apiKeys = query.data ?? [];
  const createAction = { label: t('create'), icon: Plus, onPress: () => setIsCreating(true) };

  const showSecret = (newSecret: string) => {
    setIsCreating(false);
    setSecret(newSecret);
  };

  const introduction = apiKeys.length > 0 && (
    <Card>
      <Row align="flex-start">
        <IconTile icon={Plug} tone="indigo" />
        <Column fill gap="sm">
          <Text>{t('introduction')}</Text>
          <Text variant="secondary" selectable>
            {t('address', { url: `${apiUrl}/integration` })}
          </Text>
        </Column>
      </Row>
    </Card>
  );

  return (
    <Screen
      title={t('title')}
      floatingAction={apiKeys.length > 0 && !secret && <FloatingButton {...createAction} />}
    >
      <PaginatedList
        query={{ ...query, items: apiKeys }}
        isGrouped
        getKey={apiKey => apiKey.id}
        getSectionTitle={() => t('keys')}
        header={
          secret ? <SecretCard secret={secret} onDone={() => setSecret(null)} /> : introduction
        }
        renderItem={apiKey => <ApiKeyRow apiKey={apiKey} />}
        emptyState={
          <EmptyState
            icon={Plug}
            accentIcons={[KeyRound, Flag]}
            tone="indigo"
            title={t('emptyTitle')}
            message={t('introduction')}
            action={createAction}
          />
        }
      />
      {isCreating && <NewApiKeySheet onCreated={showSecret} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
};
