import { useTranslation } from 'react-i18next';

import { OverviewList } from '@/components/reports/OverviewList';
import { QueryScreen, Screen } from '@/components/ui';
import { useRoomOverviewsQuery } from '@/hooks/reports/useReportQueries';
import type { ScreenProps } from '@/routes';
import { joinDetails } from '@/utils/text';

export const LevelOverviewScreen = ({ route }: ScreenProps<'LevelOverview'>) => {
  const { term, level, homeroomIds } = route.params;
  const { t } = useTranslation(['common', 'gradebook']);
  const query = useRoomOverviewsQuery(term.id, homeroomIds);
  const title = `${t('level')} ${t(`levels.${level}`)}`;

  return (
    <QueryScreen query={query} title={title}>
      {overviews => (
        <Screen
          title={title}
          subtitle={joinDetails(
            t('term', { label: term.label }),
            t('gradebook:studentCount', { count: overviews.flatMap(room => room.students).length })
          )}
        >
          <OverviewList query={query} termId={term.id} overviews={overviews} />
        </Screen>
      )}
    </QueryScreen>
  );
};
