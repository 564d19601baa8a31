import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, OptionSheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useLibraryCategoriesQuery } from '@/hooks/library/useLibraryQueries';
import { deleteLibraryCategoryMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { LibraryCategorySummary } from '@/services/api/generated/types.gen';
import { askConfirmation, showToast } from '@/store/feedback';

import { toCategoryOption } from './CategoryGrid';

export const CategoryMenu = ({ category }: { category: LibraryCategorySummary }) => {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const otherCategories =
    useLibraryCategoriesQuery().data?.filter(({ id }) => id !== category.id) ?? [];
  const [openSheet, setOpenSheet] = useState<'actions' | 'move' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const deletion = useApiMutation({
    ...deleteLibraryCategoryMutation(),
    onSuccess: () => navigation.goBack(),
  });

  const confirmDeletion = async (moveToId?: string) => {
    const target = otherCategories.find(({ id }) => id === moveToId);
    const isConfirmed = await askConfirmation({
      title: t('category.deleteTitle', { name: category.name }),
      message: target && t('category.deleteMessage', { name: target.name }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      deletion.mutate({ path: { orgId, categoryId: category.id }, query: { moveToId } });
  };

  const startDeletion = () => {
    if (category.documentCount === 0) void confirmDeletion();
    else if (otherCategories.length > 0) setOpenSheet('move');
    else showToast({ kind: 'warning', message: t('category.noOtherCategory') });
  };

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common:more')}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        title={category.name}
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        actions={[
          {
            label: t('category.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('LibraryCategoryForm', { categoryId: category.id }),
          },
          {
            label: t('category.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: startDeletion,
          },
        ]}
      />
      <OptionSheet
        title={t('category.moveDocuments')}
        isOpen={openSheet === 'move'}
        onClose={closeSheet}
        options={otherCategories.map(toCategoryOption)}
        value={null}
        onChange={confirmDeletion}
      />
    </>
  );
};
