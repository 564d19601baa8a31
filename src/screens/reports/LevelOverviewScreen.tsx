import { useTranslation } from 'react-i18next';

import { OverviewList } from '@/components/reports/OverviewList';
import { QueryScreen, Screen } from '@/components/ui';
import { useLevelOverviewQuery } from '@/hooks/reports/useReportQueries';
import type { ScreenProps } from '@/routes';
import { joinDetails } from '@/utils/text';

export const LevelOverviewScreen = ({ route }: ScreenProps<'LevelOverview'>) => {
  const { t } = useTranslation(['common', 'gradebook']);
  const { termId, level } = route.params;
  const query = useLevelOverviewQuery(termId, level);
  const title = `${t('level')} ${t(`levels.${level}`)}`;

  return (
    <QueryScreen query={query} title={title}>
      {overview => (
        <Screen
          title={title}
          subtitle={joinDetails(
            t('term', { label: overview.term.label }),
            t('gradebook:studentCount', { count: overview.students.length })
          )}
        >
          <OverviewList query={query} overview={overview} />
        </Screen>
      )}
    </QueryScreen>
  );
};
