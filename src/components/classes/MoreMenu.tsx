import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';
import type { ColorName } from '@/theme';

interface MoreMenuProps {
  title: string;
  /** Names the button where a screen has several. */
  label?: string;
  color?: ColorName;
  actions: (SheetAction | false)[];
}

export const MoreMenu = ({ title, label, color, actions }: MoreMenuProps) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={label ?? t('more')}
        color={color}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={actions}
      />
    </>
  );
};
