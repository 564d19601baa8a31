import CirclePlay from 'lucide-react-native/icons/circle-play';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagedItemList } from '@/components/portal/ManagedItemList';
import { ManagedSectionList } from '@/components/portal/ManagedSectionList';
import { SectionSheet } from '@/components/portal/SectionSheet';
import { UsageList } from '@/components/portal/UsageList';
import {
  ActionSheet,
  Banner,
  Button,
  FloatingButton,
  QueryView,
  RowSkeleton,
  Screen,
  ScrollContent,
  Tabs,
} from '@/components/ui';
import { useManagedPortalQuery } from '@/hooks/portal/usePortalQueries';
import type { ScreenProps } from '@/routes';
import type { ManagedPortal, PortalSectionSummary } from '@/services/api/generated/types.gen';
import { zPortalItemKind } from '@/services/api/generated/zod.gen';

const TAB_NAMES = ['items', 'sections', 'usage'] as const;
const KIND_ICONS = { link: Link, app: Smartphone, media: CirclePlay };

interface SectionSheetState {
  key: number;
  isOpen: boolean;
  section?: PortalSectionSummary;
}

export const PortalManageScreen = ({ navigation }: ScreenProps<'PortalManage'>) => {
  const { t } = useTranslation('portal');
  const query = useManagedPortalQuery();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('items');
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [sectionSheet, setSectionSheet] = useState<SectionSheetState>({ key: 0, isOpen: false });
  const sectionId = query.data?.sections[0]?.id ?? null;
  const reportedCount = query.data?.items.filter(item => item.reportCount > 0).length ?? 0;

  const openSectionSheet = (section?: PortalSectionSummary) =>
    setSectionSheet({ key: sectionSheet.key + 1, isOpen: true, section });

  const addButtons = {
    items: (
      <FloatingButton
        icon={Plus}
        label={t('manage.addItem')}
        onPress={() => setIsAddSheetOpen(true)}
      />
    ),
    sections: (
      <FloatingButton icon={Plus} label={t('sections.add')} onPress={() => openSectionSheet()} />
    ),
    usage: null,
  };

  const renderItems = (portal: ManagedPortal) => (
    <>
      {reportedCount > 0 && (
        <Banner
          tone="amber"
          icon={Flag}
          title={t('manage.reportedItems', { count: reportedCount })}
          action={{ label: t('manage.review'), onPress: () => setTabName('usage') }}
        />
      )}
      <ManagedItemList portal={portal} />
    </>
  );

  return (
    <Screen
      title={t('manage.title')}
      actions={
        <Button
          variant="outline"
          isCompact
          icon={Eye}
          label={t('viewAs.title')}
          onPress={() => navigation.navigate('PortalViewAs')}
        />
      }
      floatingAction={query.data && addButtons[tabName]}
    >
      <Tabs
        variant="underlined"
        options={TAB_NAMES.map(name => ({ value: name, label: t(`manage.tabs.${name}`) }))}
        value={tabName}
        onChange={setTabName}
      />
      {tabName === 'usage' ? (
        <UsageList query={query} />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          <QueryView query={query} skeleton={<RowSkeleton />}>
            {portal =>
              tabName === 'items' ? (
                renderItems(portal)
              ) : (
                <ManagedSectionList portal={portal} onRename={openSectionSheet} />
              )
            }
          </QueryView>
        </ScrollContent>
      )}
      <ActionSheet
        title={t('manage.addItem')}
        isOpen={isAddSheetOpen}
        onClose={() => setIsAddSheetOpen(false)}
        actions={[
          ...zPortalItemKind.options.map(kind => ({
            label: t(`kinds.${kind}`),
            description: t(`kindHints.${kind}`),
            icon: KIND_ICONS[kind],
            onPress: () => navigation.navigate('PortalItemForm', { kind, sectionId }),
          })),
          {
            label: t('paste.title'),
            description: t('paste.description'),
            icon: ClipboardPaste,
            onPress: () => navigation.navigate('PortalPasteLinks', { sectionId }),
          },
        ]}
      />
      <SectionSheet
        key={sectionSheet.key}
        section={sectionSheet.section}
        isOpen={sectionSheet.isOpen}
        onClose={() => setSectionSheet({ ...sectionSheet, isOpen: false })}
      />
    </Screen>
  );
};
