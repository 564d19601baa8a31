import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { CATEGORY_STYLES } from '@/components/notifications/categoryStyles';
import { NotificationPermissionBanner } from '@/components/notifications/NotificationPermissionBanner';
import {
  IconTile,
  QueryView,
  RowGroup,
  RowSkeleton,
  Screen,
  ScrollContent,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { usePushSettingsQuery } from '@/hooks/notifications/useNotificationQueries';
import {
  listPushSettingsOptions,
  savePushSettingMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { PushSetting } from '@/services/api/generated/types.gen';

export const NotificationSettingsScreen = () => {
  const { t } = useTranslation('notifications');
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  const query = usePushSettingsQuery();

  const showSetting = (changed: PushSetting) =>
    queryClient.setQueryData(listPushSettingsOptions({ path: { orgId } }).queryKey, settings =>
      settings?.map(setting => (setting.category === changed.category ? changed : setting))
    );

  const saving = useApiMutation({
    ...savePushSettingMutation(),
    invalidatesQueries: false,
    onMutate: ({ body }) => showSetting(body),
    onError: (_error, { body }) => showSetting({ ...body, isEnabled: !body.isEnabled }),
  });

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <NotificationPermissionBanner />
        <Text color="mutedText">{t('settings.explanation')}</Text>
        <QueryView query={query} skeleton={<RowSkeleton />}>
          {settings => (
            <RowGroup>
              {settings.map(({ category, isEnabled }) => (
                <SwitchRow
                  key={category}
                  title={t(`categories.${category}`)}
                  leading={<IconTile {...CATEGORY_STYLES[category]} size={36} />}
                  value={isEnabled}
                  onChange={value =>
                    saving.mutate({ path: { orgId }, body: { category, isEnabled: value } })
                  }
                />
              ))}
            </RowGroup>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};
