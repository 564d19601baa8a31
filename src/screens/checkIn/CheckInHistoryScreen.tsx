import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodNavigator } from '@/components/checkIn/PeriodNavigator';
import { SessionList } from '@/components/checkIn/SessionList';
import { WeekChart } from '@/components/checkIn/WeekChart';
import { EmptyState, QueryView, Screen, ScrollContent } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useCheckInWeekQuery } from '@/hooks/checkIn/useCheckInQueries';
import type { ScreenProps } from '@/routes';

export const CheckInHistoryScreen = ({ route: { params } }: ScreenProps<'CheckInHistory'>) => {
  const { t } = useTranslation('checkIn');
  const { userId } = useMembership();
  const isOwn = (params?.userId ?? userId) === userId;
  const [day, setDay] = useState(params?.day);
  const query = useCheckInWeekQuery({ day, userId: params?.userId });

  return (
    <Screen title={t('history.title')} subtitle={params?.displayName}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {week => (
            <>
              <PeriodNavigator period={week} onChange={setDay} />
              {week.sessions.length > 0 ? (
                <WeekChart week={week} />
              ) : (
                <EmptyState
                  icon={CalendarClock}
                  tone="cyan"
                  title={t('history.emptyTitle')}
                  message={t('history.emptyMessage')}
                />
              )}
              <SessionList sessions={week.sessions} isOwn={isOwn} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};
