import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContinueCard } from '@/components/content/ContinueCard';
import { LessonRow } from '@/components/content/LessonRow';
import { EmptyState, PaginatedList, Screen, Tabs } from '@/components/ui';
import { useStudyListQuery } from '@/hooks/content/useCatalogueQueries';
import type { ScreenProps } from '@/routes';
import { zStudyList } from '@/services/api/generated/zod.gen';

const EMPTY_ICONS = { inProgress: CirclePlay, bookmarked: Bookmark, finished: CircleCheck };

export const MyLessonsScreen = ({ navigation, route }: ScreenProps<'MyLessons'>) => {
  const { t } = useTranslation('content');
  const [studyList, setStudyList] = useState(route.params?.studyList ?? 'inProgress');
  const query = useStudyListQuery(studyList);

  return (
    <Screen title={t('myLessons')}>
      <Tabs
        variant="underlined"
        options={zStudyList.options.map(value => ({ value, label: t(`studyLists.${value}`) }))}
        value={studyList}
        onChange={setStudyList}
      />
      <PaginatedList
        key={studyList}
        query={query}
        isGrouped={studyList !== 'inProgress'}
        getKey={lesson => lesson.id}
        emptyState={
          <EmptyState
            icon={EMPTY_ICONS[studyList]}
            title={t(`emptyStudyLists.${studyList}.title`)}
            message={t(`emptyStudyLists.${studyList}.message`)}
            action={{ label: t('browse'), onPress: () => navigation.popTo('LessonCatalogue') }}
          />
        }
        renderItem={lesson =>
          studyList === 'inProgress' ? (
            <ContinueCard lesson={lesson} />
          ) : (
            <LessonRow
              lesson={lesson}
              onPress={() => navigation.navigate('Lesson', { itemId: lesson.id })}
            />
          )
        }
      />
    </Screen>
  );
};
