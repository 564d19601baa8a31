import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PaginatedList, SearchField } from '@/components/ui';
import { useSettledValue } from '@/hooks/app/useSettledValue';
import {
  useLibraryCategoriesQuery,
  useLibraryDocumentsQuery,
} from '@/hooks/library/useLibraryQueries';

import { DocumentRow } from './DocumentRow';

interface DocumentListProps {
  /** Absent for the whole Library. */
  categoryId?: string;
  /** Shown under the search field while it is empty. */
  header?: ReactNode;
  emptyState: ReactElement;
}

export const DocumentList = ({ categoryId, header, emptyState }: DocumentListProps) => {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const [typedSearch, setTypedSearch] = useState('');
  const search = useSettledValue(typedSearch.trim());
  const query = useLibraryDocumentsQuery(categoryId, search);
  // The screens around this list show the categories, so they refresh and fail with it.
  const categoriesQuery = useLibraryCategoriesQuery();
  const isEmpty = !typedSearch && !search && !!query.data && query.items.length === 0;

  return (
    <PaginatedList
      query={{
        ...query,
        error: query.error ?? (query.data && categoriesQuery.error),
        refetch: () => Promise.all([query.refetch(), categoriesQuery.refetch()]),
      }}
      isGrouped
      getKey={document => document.id}
      getSectionTitle={categoryId || search ? undefined : () => t('recentlyUpdated')}
      header={
        <>
          {!isEmpty && (
            <SearchField
              placeholder={categoryId ? t('searchCategory') : t('search')}
              value={typedSearch}
              onChangeText={setTypedSearch}
            />
          )}
          {!search && header}
        </>
      }
      emptyState={
        search ? (
          <EmptyState
            icon={SearchX}
            tone="gray"
            title={t('common:noResults')}
            message={t('searchHint')}
          />
        ) : (
          emptyState
        )
      }
      renderItem={document => (
        <DocumentRow
          document={document}
          isCategoryShown={!categoryId}
          onPress={() => navigation.navigate('LibraryDocument', { documentId: document.id })}
        />
      )}
    />
  );
};
