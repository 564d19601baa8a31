import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaFilterChips, KindFilterChips } from '@/components/content/LessonFilterChips';
import { LessonResults } from '@/components/content/LessonResults';
import { LevelButton } from '@/components/content/LevelButton';
import { Screen, SearchField } from '@/components/ui';
import type { LessonFilters } from '@/hooks/content/useCatalogueQueries';
import type { ScreenProps } from '@/routes';

export const LessonBrowseScreen = ({ route }: ScreenProps<'LessonBrowse'>) => {
  const { t } = useTranslation(['content', 'common']);
  const { learningArea, level } = route.params;
  const [filters, setFilters] = useState<LessonFilters>({
    learningArea,
    level: level ?? undefined,
  });
  const changeFilters = (changes: LessonFilters) => setFilters({ ...filters, ...changes });

  return (
    <Screen
      title={t(`common:learningAreas.${learningArea}`)}
      actions={
        <LevelButton
          value={filters.level ?? null}
          onChange={chosenLevel => changeFilters({ level: chosenLevel ?? undefined })}
        />
      }
    >
      <LessonResults
        filters={filters}
        onShowAllLevels={() => changeFilters({ level: undefined })}
        header={
          <>
            <SearchField
              placeholder={t('search')}
              value={filters.search ?? ''}
              onChangeText={search => changeFilters({ search })}
            />
            <KindFilterChips filters={filters} onChange={changeFilters} />
            <AreaFilterChips filters={filters} onChange={changeFilters} />
          </>
        }
      />
    </Screen>
  );
};
