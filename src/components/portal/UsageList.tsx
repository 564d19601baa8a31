import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  EmptyState,
  ListRow,
  PaginatedList,
  ProgressBar,
  Text,
  type QueryState,
} from '@/components/ui';
import type { ManagedPortal, ManagedPortalItem } from '@/services/api/generated/types.gen';
import { joinDetails } from '@/utils/text';

import { PortalItemIcon } from './PortalTiles';

const compareByAttention = (first: ManagedPortalItem, second: ManagedPortalItem) =>
  second.reportCount - first.reportCount || second.recentOpenCount - first.recentOpenCount;

export const UsageList = ({ query }: { query: QueryState<ManagedPortal> }) => {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const items = [...(query.data?.items ?? [])].sort(compareByAttention);
  const maxCount = Math.max(1, ...items.map(item => item.recentOpenCount));

  return (
    <PaginatedList
      query={{ ...query, items }}
      isGrouped
      getKey={item => item.id}
      getSectionTitle={item => (item.reportCount > 0 ? t('usage.reported') : t('usage.mostOpened'))}
      header={items.length > 0 && <Text variant="secondary">{t('usage.privacy')}</Text>}
      emptyState={
        <EmptyState
          icon={ChartColumn}
          title={t('usage.emptyTitle')}
          message={t('usage.emptyMessage')}
        />
      }
      renderItem={item => (
        <ListRow
          title={item.title}
          subtitle={joinDetails(
            item.reportCount > 0 && t('manage.reportCount', { count: item.reportCount }),
            t('usage.total', { count: item.openCount })
          )}
          leading={<PortalItemIcon item={item} />}
          onPress={() => navigation.navigate('PortalItemForm', { itemId: item.id })}
          trailing={
            <Column gap="xs" align="flex-end" style={styles.count}>
              <Text variant="header">{item.recentOpenCount}</Text>
              <ProgressBar
                label={t('usage.recent', { count: item.recentOpenCount })}
                segments={[{ fraction: item.recentOpenCount / maxCount, tone: 'cyan' }]}
              />
            </Column>
          }
        />
      )}
    />
  );
};

const styles = StyleSheet.create({ count: { width: 64 } });
