import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueHighlights } from '@/components/content/CatalogueHighlights';
import { KindFilterChips } from '@/components/content/LessonFilterChips';
import { LessonResults } from '@/components/content/LessonResults';
import { LevelButton } from '@/components/content/LevelButton';
import { Screen, SearchField } from '@/components/ui';
import { useCatalogueOverviewQuery, type LessonFilters } from '@/hooks/content/useCatalogueQueries';
import type { Level } from '@/services/api/generated/types.gen';

export const LessonCatalogueScreen = () => {
  const { t } = useTranslation('content');
  const overviewQuery = useCatalogueOverviewQuery();
  const [chosenLevel, setChosenLevel] = useState<Level | null>();
  const [search, setSearch] = useState('');
  const [searchFilters, setSearchFilters] = useState<LessonFilters>({});
  const usesOwnLevel = chosenLevel === undefined;
  const level = usesOwnLevel ? (overviewQuery.data?.ownLevel ?? null) : chosenLevel;

  return (
    <Screen
      title={t('title')}
      actions={!overviewQuery.isLoading && <LevelButton value={level} onChange={setChosenLevel} />}
    >
      <LessonResults
        filters={{ ...(search && searchFilters), level: level ?? undefined, usesOwnLevel, search }}
        onShowAllLevels={() => setChosenLevel(null)}
        onRefresh={overviewQuery.refetch}
        header={
          <>
            <SearchField placeholder={t('search')} value={search} onChangeText={setSearch} />
            {search ? (
              <KindFilterChips filters={searchFilters} onChange={setSearchFilters} />
            ) : (
              <CatalogueHighlights
                level={level}
                inProgress={overviewQuery.data?.inProgress ?? []}
              />
            )}
          </>
        }
      />
    </Screen>
  );
};
