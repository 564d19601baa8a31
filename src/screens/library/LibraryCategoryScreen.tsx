import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { AddDocumentButton } from '@/components/library/AddDocumentButton';
import { CategoryMenu } from '@/components/library/CategoryMenu';
import { DocumentList } from '@/components/library/DocumentList';
import { ItemLookup } from '@/components/portal/ItemLookup';
import { TILE_ICONS } from '@/components/portal/tileIcons';
import { EmptyState, Screen } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useLibraryCategoriesQuery } from '@/hooks/library/useLibraryQueries';
import type { ScreenProps } from '@/routes';

export const LibraryCategoryScreen = ({ route }: ScreenProps<'LibraryCategory'>) => {
  const { categoryId } = route.params;
  const { t } = useTranslation('library');
  const canManage = useMembership().hasPermission('manageLibrary');
  const query = useLibraryCategoriesQuery();

  return (
    <ItemLookup
      title={t('title')}
      query={query}
      item={query.data?.find(({ id }) => id === categoryId)}
    >
      {category => (
        <Screen
          title={category.name}
          subtitle={t('documentCount', { count: category.documentCount })}
          actions={canManage && <CategoryMenu category={category} />}
          floatingAction={canManage && <AddDocumentButton categoryId={categoryId} />}
        >
          <DocumentList
            categoryId={categoryId}
            emptyState={
              <EmptyState
                icon={TILE_ICONS[category.icon]}
                accentIcons={[FileText, BookOpenText]}
                tone={category.tone}
                title={t('empty.title')}
                message={canManage ? t('empty.addDocument') : t('empty.member')}
              />
            }
          />
        </Screen>
      )}
    </ItemLookup>
  );
};
