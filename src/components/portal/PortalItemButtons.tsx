import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Touchable } from '@/components/ui';
import { usePortalItemActions } from '@/hooks/portal/usePortalItemActions';
import type { PortalEntry } from '@/services/api/generated/types.gen';
import { fixedColors, sizes, usePalette } from '@/theme';

import { PortalItemSheet } from './PortalItemSheet';

/** The header buttons of an open item. */
export const PortalItemButtons = ({ item }: { item: PortalEntry }) => {
  const { t } = useTranslation(['portal', 'common']);
  const palette = usePalette();
  const { toggleFavourite } = usePortalItemActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFavourite = item.favouritedAt !== null;

  return (
    <>
      <Touchable
        aria-label={isFavourite ? t('removeFavourite') : t('addFavourite')}
        onPress={() => toggleFavourite(item)}
        style={styles.star}
      >
        <Star
          size={22}
          color={isFavourite ? fixedColors.warningFill : palette.text}
          fill={isFavourite ? fixedColors.warningFill : 'none'}
        />
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={t('common:more')}
        onPress={() => setIsSheetOpen(true)}
      />
      <PortalItemSheet item={item} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
};

const styles = StyleSheet.create({
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
