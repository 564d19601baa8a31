import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModerationReportCard } from '@/components/moderation/ModerationReportCard';
import { EmptyState, PaginatedList, Screen, Tabs } from '@/components/ui';
import { usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useRefreshOnNotification } from '@/hooks/notifications/useRefreshOnNotification';
import { listModerationReportsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export const ModerationListScreen = () => {
  const { t } = useTranslation('chat');
  const { orgId } = useMembership();
  const [isOpen, setIsOpen] = useState(true);
  const options = listModerationReportsInfiniteOptions({ path: { orgId }, query: { isOpen } });
  const query = usePagedQuery({ ...options, staleTime: 0 });
  useRefreshOnNotification(options.queryKey);

  return (
    <Screen title={t('moderation.title')}>
      <Tabs
        variant="underlined"
        value={isOpen}
        onChange={setIsOpen}
        options={[
          { value: true, label: t('moderation.open') },
          { value: false, label: t('moderation.decided') },
        ]}
      />
      <PaginatedList
        query={query}
        getKey={report => report.id}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            accentIcons={[Flag, Check]}
            tone="green"
            title={isOpen ? t('moderation.noneOpen') : t('moderation.noneDecided')}
            message={t('moderation.emptyMessage')}
          />
        }
        renderItem={report => <ModerationReportCard report={report} />}
      />
    </Screen>
  );
};
