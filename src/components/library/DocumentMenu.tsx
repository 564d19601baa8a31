import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, OptionSheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useLibraryCategoriesQuery, useSavedDocuments } from '@/hooks/library/useLibraryQueries';
import {
  deleteLibraryDocumentMutation,
  moveLibraryDocumentMutation,
  restoreLibraryDocumentMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { LibraryDocumentDetail } from '@/services/api/generated/types.gen';
import { showToast } from '@/store/feedback';

import { toCategoryOption } from './CategoryGrid';

/** An editor's actions, in the header of an open document. */
export const DocumentMenu = ({ document }: { document: LibraryDocumentDetail }) => {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const path = { orgId: useMembership().orgId, documentId: document.id };
  const categories = useLibraryCategoriesQuery().data ?? [];
  const { removeDocument } = useSavedDocuments();
  const [openSheet, setOpenSheet] = useState<'actions' | 'move' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const move = useApiMutation({
    ...moveLibraryDocumentMutation(),
    onSuccess: () => showToast({ message: t('moved') }),
  });
  const restore = useApiMutation(restoreLibraryDocumentMutation());
  const deletion = useApiMutation({
    ...deleteLibraryDocumentMutation(),
    onSuccess: async () => {
      navigation.goBack();
      showToast({
        message: t('deleted'),
        action: { label: t('common:undo'), onPress: () => restore.mutate({ path }) },
      });
      await removeDocument(document.id);
    },
  });

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common:more')}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        title={document.title}
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        actions={[
          {
            label: t('common:edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('LibraryDocumentForm', { documentId: document.id }),
          },
          categories.length > 1 && {
            label: t('move'),
            icon: FolderInput,
            onPress: () => setOpenSheet('move'),
          },
          {
            label: t('common:delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => deletion.mutate({ path }),
          },
        ]}
      />
      <OptionSheet
        title={t('move')}
        isOpen={openSheet === 'move'}
        onClose={closeSheet}
        options={categories.map(toCategoryOption)}
        value={document.categoryId}
        onChange={categoryId => move.mutate({ path, body: { categoryId } })}
      />
    </>
  );
};
