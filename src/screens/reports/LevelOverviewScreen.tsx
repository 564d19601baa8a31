import { useTranslation } from 'react-i18next';

import { OverviewList } from '@/components/reports/OverviewList';
import { QueryScreen, Screen } from '@/components/ui';
import { useReportDirectoryQuery, useRoomOverviewsQuery } from '@/hooks/reports/useReportQueries';
import type { ScreenProps } from '@/routes';
import type { Level, ReportDirectory } from '@/services/api/generated/types.gen';
import { joinDetails } from '@/utils/text';

interface LevelOverviewProps {
  title: string;
  level: Level;
  directory: ReportDirectory;
}

const LevelOverview = ({ title, level, directory: { term, homerooms } }: LevelOverviewProps) => {
  const { t } = useTranslation(['common', 'gradebook']);
  const homeroomIds = homerooms.filter(room => room.level === level).map(room => room.id);
  const query = useRoomOverviewsQuery(term.id, homeroomIds);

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

export const LevelOverviewScreen = ({ route }: ScreenProps<'LevelOverview'>) => {
  const { t } = useTranslation();
  const { termId, level } = route.params;
  const title = `${t('level')} ${t(`levels.${level}`)}`;

  return (
    <QueryScreen query={useReportDirectoryQuery(termId)} title={title}>
      {directory => <LevelOverview title={title} level={level} directory={directory} />}
    </QueryScreen>
  );
};
