import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile, ListRow, RowGroup } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useTodaySeconds } from '@/hooks/checkIn/useTodaySeconds';
import type { CheckInState } from '@/services/api/generated/types.gen';
import { shadows } from '@/theme';
import { joinDetails } from '@/utils/text';
import { formatHours } from '@/utils/workHours';

interface CheckInCardProps {
  state: CheckInState;
  /** The `dataUpdatedAt` of the query that returned `state`. */
  fetchedAt: number;
}

/** Today's check-in state, for Home. */
export const CheckInCard = ({ state, fetchedAt }: CheckInCardProps) => {
  const { t } = useTranslation('checkIn');
  const navigation = useNavigation();
  const { formatTime } = useDateFormatter();
  const todaySeconds = useTodaySeconds(state, fetchedAt);
  const { openSession } = state;
  const hours = t('card.hoursToday', { hours: formatHours(todaySeconds) });
  const idleText =
    todaySeconds > 0
      ? { title: t('card.checkedOut'), subtitle: hours }
      : { title: t('card.notCheckedIn'), subtitle: t('card.prompt') };
  const openText = openSession && {
    title: t('card.checkedIn', { time: formatTime(openSession.startAt) }),
    subtitle: joinDetails(openSession.otherOrganisationName ?? hours, t('card.recording')),
  };

  return (
    <RowGroup style={styles.card}>
      <ListRow
        {...(openText ?? idleText)}
        leading={
          <IconTile
            icon={openSession ? MapPinCheck : MapPin}
            tone={openSession ? 'green' : 'cyan'}
          />
        }
        onPress={() => navigation.navigate('CheckIn')}
      />
    </RowGroup>
  );
};

const styles = StyleSheet.create({ card: { boxShadow: shadows.raised } });
