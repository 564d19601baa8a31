import { useNavigation } from '@react-navigation/native';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, FloatingButton } from '@/components/ui';
import { zLibraryDocumentKind } from '@/services/api/generated/zod.gen';

import { DOCUMENT_KIND_STYLES } from './DocumentRow';

export const AddDocumentButton = ({ categoryId }: { categoryId?: string }) => {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FloatingButton icon={Plus} label={t('add')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={t('add')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          ...zLibraryDocumentKind.options.map(kind => ({
            label: t(`addTitles.${kind}`),
            description: t(`addHints.${kind}`),
            icon: DOCUMENT_KIND_STYLES[kind].icon,
            onPress: () => navigation.navigate('LibraryDocumentForm', { kind, categoryId }),
          })),
          !categoryId && {
            label: t('category.add'),
            icon: FolderPlus,
            onPress: () => navigation.navigate('LibraryCategoryForm', {}),
          },
        ]}
      />
    </>
  );
};
