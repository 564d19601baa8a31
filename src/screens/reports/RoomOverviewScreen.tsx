import ListChecks from 'lucide-react-native/icons/list-checks';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';

import { OverviewList } from '@/components/reports/OverviewList';
import { Button, QueryScreen, Screen } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useReportCardExport } from '@/hooks/reports/useReportCardExport';
import { useRoomOverviewQuery } from '@/hooks/reports/useReportQueries';
import type { ScreenProps } from '@/routes';
import { listRoomReportCards } from '@/services/api/generated/sdk.gen';
import type { ReportOverview } from '@/services/api/generated/types.gen';
import { formatLevelAndRoom } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

export const RoomOverviewScreen = ({ navigation, route }: ScreenProps<'RoomOverview'>) => {
  const { t } = useTranslation(['reports', 'gradebook', 'common']);
  const { orgId } = useMembership();
  const query = useRoomOverviewQuery(route.params);
  const pdfExport = useReportCardExport();

  const loadPages = async () => {
    const path = { orgId, ...route.params };
    const { data: cards } = await listRoomReportCards({ path, throwOnError: true });
    return cards.flatMap(({ student, terms }) => terms.map(report => ({ student, report })));
  };

  const renderOverview = (overview: ReportOverview) => {
    const { term, students } = overview;
    const name = formatLevelAndRoom(overview.homeroom);
    return (
      <Screen
        title={t('directory.room', { name })}
        subtitle={joinDetails(
          t('common:term', { label: term.label }),
          t('gradebook:studentCount', { count: students.length })
        )}
        footer={
          students.length > 0 && (
            <>
              <Button
                variant="secondary"
                icon={ListChecks}
                label={t('overview.assess')}
                onPress={() => navigation.navigate('HomeroomAssessments', route.params)}
              />
              <Button
                fill
                icon={Printer}
                label={t('overview.printRoom')}
                isBusy={pdfExport.isPending}
                onPress={() => pdfExport.mutate({ nameParts: [name, term.label], loadPages })}
              />
            </>
          )
        }
      >
        <OverviewList query={query} termId={term.id} overviews={[overview]} />
      </Screen>
    );
  };

  return <QueryScreen query={query}>{renderOverview}</QueryScreen>;
};
