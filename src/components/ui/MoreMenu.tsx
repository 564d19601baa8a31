import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { askConfirmation } from '@/store/feedback';
import type { ColorName } from '@/theme';

import { IconButton } from './Button';
import { ActionSheet, type SheetAction } from './Sheet';

interface MoreMenuProps {
  title: string;
  /** Names the button where a screen has several. */
  label?: string;
  color?: ColorName;
  actions: (SheetAction | false)[];
}

/** An ellipsis button that opens `actions` in a sheet. */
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

interface RecordMenuProps {
  title: string;
  deleteConfirmation: { title: string; message: string };
  onEdit?: () => void;
  onDelete: () => void;
}

/** A `MoreMenu` with Edit, and Delete after a confirmation. */
export const RecordMenu = ({ title, deleteConfirmation, onEdit, onDelete }: RecordMenuProps) => {
  const { t } = useTranslation();

  const confirmDelete = async () => {
    const confirmation = { ...deleteConfirmation, confirmLabel: t('delete'), isDestructive: true };
    if (await askConfirmation(confirmation)) onDelete();
  };

  return (
    <MoreMenu
      title={title}
      actions={[
        !!onEdit && { label: t('edit'), icon: Pencil, onPress: onEdit },
        { label: t('delete'), icon: Trash, isDestructive: true, onPress: confirmDelete },
      ]}
    />
  );
};
