import { randomUUID } from 'expo-crypto';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Sigma from 'lucide-react-native/icons/sigma';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_ICONS } from '@/components/content/LessonThumbnail';
import { WorkspaceItemCard } from '@/components/content/WorkspaceItemCard';
import { WorkspaceItemSheet } from '@/components/content/WorkspaceItemSheet';
import { WorkspaceSummary } from '@/components/content/WorkspaceSummary';
import {
  ActionSheet,
  ChipFilter,
  EmptyState,
  FloatingButton,
  PaginatedList,
  Screen,
  SearchField,
} from '@/components/ui';
import {
  useWorkspaceItemsQuery,
  useWorkspaceOverviewQuery,
} from '@/hooks/content/useWorkspaceQueries';
import type { ScreenProps } from '@/routes';
import type { ContentStatus, WorkspaceItem } from '@/services/api/generated/types.gen';
import { zContentKind, zContentStatus } from '@/services/api/generated/zod.gen';

export const ContentWorkspaceScreen = ({ navigation }: ScreenProps<'ContentWorkspace'>) => {
  const { t } = useTranslation(['content', 'common']);
  const [status, setStatus] = useState<ContentStatus>();
  const [search, setSearch] = useState('');
  const [openSheet, setOpenSheet] = useState<'create' | 'item' | null>(null);
  const [menuItem, setMenuItem] = useState<WorkspaceItem>();
  const overviewQuery = useWorkspaceOverviewQuery();
  const query = useWorkspaceItemsQuery(status, search);
  const overview = overviewQuery.data;
  const isEmpty = !!overview && zContentStatus.options.every(value => !overview[`${value}Count`]);

  const closeSheet = () => setOpenSheet(null);
  const createAction = {
    label: t('workspace.create'),
    icon: Plus,
    onPress: () => setOpenSheet('create'),
  };
  const statusOptions = zContentStatus.options.map(value => ({
    value,
    label: `${t(`statuses.${value}`)} ${overview?.[`${value}Count`] ?? ''}`.trim(),
  }));
  const filters = (
    <>
      <SearchField placeholder={t('workspace.search')} value={search} onChangeText={setSearch} />
      <ChipFilter
        options={[{ value: undefined, label: t('common:all') }, ...statusOptions]}
        value={status}
        onChange={setStatus}
      />
    </>
  );

  return (
    <Screen
      title={t('workspace.title')}
      floatingAction={!isEmpty && <FloatingButton {...createAction} />}
    >
      <PaginatedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), overviewQuery.refetch()]) }}
        getKey={item => item.id}
        header={
          <>
            <WorkspaceSummary overview={overview} />
            {!isEmpty && filters}
          </>
        }
        emptyState={
          isEmpty ? (
            <EmptyState
              icon={NotebookPen}
              accentIcons={[Play, Sigma]}
              title={t('workspace.emptyTitle')}
              message={t('workspace.emptyMessage')}
              action={createAction}
            />
          ) : (
            <EmptyState icon={SearchX} tone="gray" title={t('workspace.noMatch')} />
          )
        }
        renderItem={item => (
          <WorkspaceItemCard
            item={item}
            onPress={() => navigation.navigate('ContentItemEditor', { itemId: item.id })}
            onOpenMenu={() => {
              setMenuItem(item);
              setOpenSheet('item');
            }}
          />
        )}
      />
      <ActionSheet
        title={t('workspace.create')}
        isOpen={openSheet === 'create'}
        onClose={closeSheet}
        actions={zContentKind.options.map(newKind => ({
          label: t(`kinds.${newKind}`),
          description: t(`workspace.kindHints.${newKind}`),
          icon: KIND_ICONS[newKind],
          onPress: () =>
            navigation.navigate('ContentItemEditor', { itemId: randomUUID(), newKind }),
        }))}
      />
      {menuItem && (
        <WorkspaceItemSheet item={menuItem} isOpen={openSheet === 'item'} onClose={closeSheet} />
      )}
    </Screen>
  );
};
