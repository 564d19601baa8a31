import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PortalItemSheet } from '@/components/portal/PortalItemSheet';
import { PortalList } from '@/components/portal/PortalList';
import { Button, EmptyState, Screen, SearchField, Text } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { usePortalItemActions } from '@/hooks/portal/usePortalItemActions';
import { usePortalQuery } from '@/hooks/portal/usePortalQueries';
import { playLightHaptic } from '@/utils/haptics';

export const PortalScreen = () => {
  const { t } = useTranslation(['portal', 'common']);
  const navigation = useNavigation();
  const canManage = useMembership().hasPermission('managePortal');
  const query = usePortalQuery();
  const { openItem } = usePortalItemActions();
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState({ itemId: '', isOpen: false });
  const sheetItem = query.data?.items.find(item => item.id === sheet.itemId);

  return (
    <Screen
      variant="tab"
      title={t('common:tabs.Portal')}
      actions={
        canManage && (
          <Button
            variant="outline"
            isCompact
            icon={Pencil}
            label={t('manage.open')}
            onPress={() => navigation.navigate('PortalManage')}
          />
        )
      }
    >
      <PortalList
        query={query}
        search={search}
        onPress={openItem}
        onLongPress={item => {
          playLightHaptic();
          setSheet({ itemId: item.id, isOpen: true });
        }}
        header={
          query.data?.items.length !== 0 && (
            <SearchField placeholder={t('search')} value={search} onChangeText={setSearch} />
          )
        }
        footer={
          <Text variant="secondary" align="center">
            {t('longPressHint')}
          </Text>
        }
        emptyState={
          <EmptyState
            icon={LayoutGrid}
            accentIcons={[CirclePlay, Link]}
            tone="indigo"
            title={t('empty.title')}
            message={canManage ? t('empty.admin') : t('empty.member')}
            action={
              canManage && {
                label: t('form.addTitles.link'),
                icon: Plus,
                onPress: () => navigation.navigate('PortalItemForm', { kind: 'link' }),
              }
            }
            secondaryAction={
              canManage && {
                label: t('paste.title'),
                onPress: () => navigation.navigate('PortalPasteLinks', {}),
              }
            }
          />
        }
      />
      {sheetItem && (
        <PortalItemSheet
          item={sheetItem}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </Screen>
  );
};
