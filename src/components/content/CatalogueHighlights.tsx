import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import {
  Chip,
  ChipRow,
  GridTile,
  IconTile,
  RowGroup,
  SectionHeader,
  TileGrid,
} from '@/components/ui';
import { useLessonSuggestionsQuery } from '@/hooks/content/useCatalogueQueries';
import type { LessonSummary, Level, StudyList } from '@/services/api/generated/types.gen';
import { zLearningArea } from '@/services/api/generated/zod.gen';

import { ContinueCard } from './ContinueCard';
import { SuggestionRow } from './SuggestionRow';

const SHOWN_SUGGESTION_COUNT = 3;

interface CatalogueHighlightsProps {
  level: Level | null;
  inProgress: LessonSummary[];
}

/** The top of the catalogue: the learning areas, and the user's own lessons. */
export const CatalogueHighlights = ({ level, inProgress }: CatalogueHighlightsProps) => {
  const { t } = useTranslation(['content', 'common']);
  const navigation = useNavigation();
  const suggestions = useLessonSuggestionsQuery().data ?? [];
  const openStudyList = (studyList: StudyList) => navigation.navigate('MyLessons', { studyList });

  return (
    <>
      <TileGrid>
        {zLearningArea.options.map(learningArea => (
          <GridTile
            key={learningArea}
            label={t(`common:learningAreas.${learningArea}`)}
            onPress={() => navigation.navigate('LessonBrowse', { learningArea, level })}
          >
            <IconTile {...LEARNING_AREA_STYLES[learningArea]} size={52} />
          </GridTile>
        ))}
      </TileGrid>
      <ChipRow>
        <Chip
          icon={Bookmark}
          label={t('studyLists.bookmarked')}
          onPress={() => openStudyList('bookmarked')}
        />
        <Chip
          icon={CircleCheck}
          label={t('studyLists.finished')}
          onPress={() => openStudyList('finished')}
        />
        <Chip
          icon={Download}
          label={t('downloads.title')}
          onPress={() => navigation.navigate('LessonDownloads')}
        />
      </ChipRow>
      {inProgress.length > 0 && (
        <SectionHeader
          title={t('continueLearning')}
          action={{ label: t('common:seeAll'), onPress: () => openStudyList('inProgress') }}
        />
      )}
      {inProgress.map(lesson => (
        <ContinueCard key={lesson.id} lesson={lesson} />
      ))}
      {suggestions.length > 0 && (
        <>
          <SectionHeader
            title={t('suggestions.title')}
            action={{
              label: t('common:seeAll'),
              onPress: () => navigation.navigate('LessonSuggestions'),
            }}
          />
          <RowGroup>
            {suggestions.slice(0, SHOWN_SUGGESTION_COUNT).map(suggestion => (
              <SuggestionRow key={suggestion.lesson.id} suggestion={suggestion} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
};
