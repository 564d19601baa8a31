import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton } from '@/components/ui';
import { askConfirmation } from '@/store/feedback';

interface RecordMenuProps {
  title: string;
  deleteConfirmation: { title: string; message: string };
  onEdit?: () => void;
  onDelete: () => void;
}

/** A header button that offers Edit, and Delete after a confirmation. */
export const RecordMenu = ({ title, deleteConfirmation, onEdit, onDelete }: RecordMenuProps) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const confirmDelete = async () => {
    const confirmation = { ...deleteConfirmation, confirmLabel: t('delete'), isDestructive: true };
    if (await askConfirmation(confirmation)) onDelete();
  };

  return (
    <>
      <IconButton icon={Ellipsis} label={t('more')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          !!onEdit && { label: t('edit'), icon: Pencil, onPress: onEdit },
          { label: t('delete'), icon: Trash, isDestructive: true, onPress: confirmDelete },
        ]}
      />
    </>
  );
};
