import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import School from 'lucide-react-native/icons/school';
import { useTranslation } from 'react-i18next';

import { Banner, IconTile, ListRow, RowGroup } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { useAudienceText } from '@/hooks/content/useAudienceText';
import { useUnsavedItemsQuery } from '@/hooks/content/useUnsavedItemsQuery';
import type { WorkspaceOverview } from '@/services/api/generated/types.gen';

const AudienceBanner = ({ isApproved }: { isApproved: boolean }) => {
  const { t } = useTranslation('content');
  const { id, name } = useMembership().organisation;
  const { system } = useAdapters();
  const message = useAudienceText();
  const requestApproval = () => system.shareText(t('audience.requestText', { name, id }));

  return isApproved ? (
    <Banner tone="green" icon={Globe} title={t('audience.approved')} message={message} />
  ) : (
    <Banner
      tone="blue"
      icon={School}
      title={t('audience.notApproved')}
      message={t('audience.requestHint')}
      action={{ label: t('audience.request'), onPress: requestApproval }}
    />
  );
};

/** Who sees the school's lessons, and what is waiting for the editor. */
export const WorkspaceSummary = ({ overview }: { overview: WorkspaceOverview | undefined }) => {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  const unsavedItems = useUnsavedItemsQuery().data ?? [];
  const reportCount = overview?.openReportCount ?? 0;

  return (
    <>
      {overview && <AudienceBanner isApproved={overview.isApprovedPublisher} />}
      {reportCount + unsavedItems.length > 0 && (
        <RowGroup>
          {reportCount > 0 && (
            <ListRow
              title={t('reports.openCount', { count: reportCount })}
              leading={<IconTile icon={Flag} tone="red" size={36} />}
              onPress={() => navigation.navigate('ContentReports')}
            />
          )}
          {unsavedItems.map(({ itemId, kind, baseRevision, values }) => (
            <ListRow
              key={itemId}
              title={values.title || t(`editor.newTitles.${kind}`)}
              subtitle={t('workspace.unsaved')}
              leading={<IconTile icon={PencilLine} tone="amber" size={36} />}
              onPress={() =>
                navigation.navigate('ContentItemEditor', {
                  itemId,
                  newKind: baseRevision === null ? kind : undefined,
                })
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
};
