import { useTranslation } from 'react-i18next';

import { CategoryEditor } from '@/components/library/CategoryEditor';
import { ItemLookup } from '@/components/portal/ItemLookup';
import { useLibraryCategoriesQuery } from '@/hooks/library/useLibraryQueries';
import type { ScreenProps } from '@/routes';

export const LibraryCategoryFormScreen = ({ route }: ScreenProps<'LibraryCategoryForm'>) => {
  const { categoryId } = route.params;
  const { t } = useTranslation('library');
  const query = useLibraryCategoriesQuery();
  if (!categoryId) return <CategoryEditor />;

  return (
    <ItemLookup
      title={t('category.edit')}
      query={query}
      item={query.data?.find(({ id }) => id === categoryId)}
    >
      {category => <CategoryEditor category={category} />}
    </ItemLookup>
  );
};
