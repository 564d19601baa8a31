import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CheckInPanel } from '@/components/checkIn/CheckInPanel';
import { isSettingsProblem, LocationProblemState } from '@/components/checkIn/LocationProblemState';
import { PositionStatus } from '@/components/checkIn/PositionStatus';
import { SessionList } from '@/components/checkIn/SessionList';
import { WeekChart } from '@/components/checkIn/WeekChart';
import { IconButton, QueryView, Screen, ScrollContent } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import { useCheckInActions } from '@/hooks/checkIn/useCheckInActions';
import {
  useCheckInRulesQuery,
  useCheckInStateQuery,
  useCheckInWeekQuery,
} from '@/hooks/checkIn/useCheckInQueries';
import { useLivePosition } from '@/hooks/checkIn/useLivePosition';
import type { ScreenProps } from '@/routes';
import { spacing } from '@/theme';
import { fitViewport } from '@/utils/geography';

const MAP_HEIGHT_FRACTION = 0.35;

export const CheckInScreen = ({ navigation }: ScreenProps<'CheckIn'>) => {
  const { t } = useTranslation('checkIn');
  const { ZoneMap } = useAdapters();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const stateQuery = useCheckInStateQuery();
  const rulesQuery = useCheckInRulesQuery();
  const weekQuery = useCheckInWeekQuery();
  const position = useLivePosition();
  const actions = useCheckInActions(position);
  const zone = rulesQuery.data?.zone ?? null;
  const week = weekQuery.data;
  const refreshScreen = () =>
    Promise.all([stateQuery, rulesQuery, weekQuery].map(query => query.refetch()));

  return (
    <Screen
      title={t('title')}
      offlineMessage={t('offlineBanner')}
      actions={
        <IconButton
          icon={History}
          label={t('history.title')}
          onPress={() => navigation.navigate('CheckInHistory')}
        />
      }
    >
      <ScrollContent onRefresh={refreshScreen}>
        {isSettingsProblem(actions.refusal) && position.access !== 'granted' ? (
          <LocationProblemState problem={actions.refusal} onRetry={actions.checkIn} />
        ) : (
          <QueryView query={stateQuery}>
            {state => (
              <>
                <View
                  aria-hidden
                  style={[
                    styles.map,
                    !stateQuery.error && styles.mapBelowHeader,
                    { height: mapHeight },
                  ]}
                >
                  <ZoneMap
                    viewport={fitViewport(zone, position.fix)}
                    zone={zone}
                    position={position.fix}
                  />
                </View>
                <CheckInPanel
                  state={state}
                  fetchedAt={stateQuery.dataUpdatedAt}
                  actions={actions}
                  positionStatus={
                    <PositionStatus
                      access={position.access}
                      fix={position.fix}
                      rules={rulesQuery.data}
                    />
                  }
                />
                {week && <WeekChart week={week} />}
                {week && (
                  <SessionList
                    isOwn
                    sessions={week.sessions.filter(session => session.status === 'autoClosed')}
                  />
                )}
              </>
            )}
          </QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  map: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.xl, pointerEvents: 'none' },
  mapBelowHeader: { marginTop: -spacing.gutter },
});
