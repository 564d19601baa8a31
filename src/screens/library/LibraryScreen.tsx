import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileText from 'lucide-react-native/icons/file-text';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Library from 'lucide-react-native/icons/library';
import { useTranslation } from 'react-i18next';

import { AddDocumentButton } from '@/components/library/AddDocumentButton';
import { CategoryGrid } from '@/components/library/CategoryGrid';
import { DocumentList } from '@/components/library/DocumentList';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useLibraryCategoriesQuery } from '@/hooks/library/useLibraryQueries';
import type { ScreenProps } from '@/routes';

export const LibraryScreen = ({ navigation }: ScreenProps<'Library'>) => {
  const { t } = useTranslation('library');
  const canManage = useMembership().hasPermission('manageLibrary');
  const categories = useLibraryCategoriesQuery().data ?? [];
  const shownCategories = categories.filter(category => canManage || category.documentCount > 0);
  const hasCategories = categories.length > 0;
  const editorMessage = hasCategories ? t('empty.addDocument') : t('empty.addCategory');

  return (
    <Screen
      title={t('title')}
      actions={
        <Button
          variant="outline"
          isCompact
          icon={CloudDownload}
          label={t('saved.open')}
          onPress={() => navigation.navigate('LibrarySaved')}
        />
      }
      floatingAction={canManage && hasCategories && <AddDocumentButton />}
    >
      <DocumentList
        header={shownCategories.length > 0 && <CategoryGrid categories={shownCategories} />}
        emptyState={
          <EmptyState
            icon={Library}
            accentIcons={[FileText, BookOpenText]}
            tone="amber"
            title={t('empty.title')}
            message={canManage ? editorMessage : t('empty.member')}
            action={
              canManage &&
              !hasCategories && {
                label: t('category.add'),
                icon: FolderPlus,
                onPress: () => navigation.navigate('LibraryCategoryForm', {}),
              }
            }
          />
        }
      />
    </Screen>
  );
};
