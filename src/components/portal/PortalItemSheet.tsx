import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { useExternalOpener, usePortalItemActions } from '@/hooks/portal/usePortalItemActions';
import type { PortalEntry } from '@/services/api/generated/types.gen';

interface PortalItemSheetProps {
  item: PortalEntry;
  isOpen: boolean;
  onClose: () => void;
}

export const PortalItemSheet = ({ item, isOpen, onClose }: PortalItemSheetProps) => {
  const { t } = useTranslation(['portal', 'common']);
  const navigation = useNavigation();
  const { system } = useAdapters();
  const canManage = useMembership().hasPermission('managePortal');
  const openExternally = useExternalOpener();
  const { toggleFavourite, reportItem } = usePortalItemActions();
  const { url, favouritedAt } = item;

  return (
    <ActionSheet
      title={item.title}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        {
          label: favouritedAt ? t('removeFavourite') : t('addFavourite'),
          icon: favouritedAt ? StarOff : Star,
          onPress: () => toggleFavourite(item),
        },
        !!url && {
          label: t('openInBrowser'),
          description: item.host ?? undefined,
          icon: ExternalLink,
          onPress: () => openExternally(url),
        },
        !!url && { label: t('common:share'), icon: Share, onPress: () => system.shareText(url) },
        canManage && {
          label: t('common:edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('PortalItemForm', { itemId: item.id }),
        },
        !canManage && { label: t('report'), icon: Flag, onPress: () => reportItem(item.id) },
      ]}
    />
  );
};
