import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, Column, Icon, Row, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { useCheckInActions } from '@/hooks/checkIn/useCheckInActions';
import { useTodaySeconds } from '@/hooks/checkIn/useTodaySeconds';
import type { CheckInState } from '@/services/api/generated/types.gen';
import { shadows, spacing } from '@/theme';
import { formatHours } from '@/utils/workHours';

import { isSettingsProblem } from './LocationProblemState';

const REFUSAL_ICONS = {
  outside: MapPinX,
  inaccurate: Crosshair,
  noFix: Crosshair,
  offline: WifiOff,
};

interface CheckInPanelProps {
  state: CheckInState;
  fetchedAt: number;
  actions: ReturnType<typeof useCheckInActions>;
  positionStatus: ReactNode;
}

export const CheckInPanel = ({ state, fetchedAt, actions, positionStatus }: CheckInPanelProps) => {
  const { t } = useTranslation('checkIn');
  const { formatTime } = useDateFormatter();
  const todaySeconds = useTodaySeconds(state, fetchedAt);
  const { openSession } = state;
  const { refusal, isBusy, checkIn, checkOut } = actions;

  return (
    <Card style={styles.panel}>
      <Row>
        <Column gap="none">
          <Text variant="secondary">{t('todayHours')}</Text>
          <Text testID="today-hours" variant="display">
            {formatHours(todaySeconds)}
          </Text>
        </Column>
        {positionStatus}
      </Row>
      {refusal && !isSettingsProblem(refusal) && (
        <Banner
          tone="red"
          icon={REFUSAL_ICONS[refusal]}
          title={t(`refusals.${refusal}.title`)}
          message={t(`refusals.${refusal}.message`)}
        />
      )}
      {!!openSession?.otherOrganisationName && (
        <Banner
          tone="blue"
          icon={LocateFixed}
          title={t('elsewhere', { name: openSession.otherOrganisationName })}
        />
      )}
      {openSession ? (
        <Button label={t('checkOut')} icon={LogOut} isBusy={isBusy} onPress={checkOut} />
      ) : (
        <Button label={t('checkIn')} icon={LogIn} isBusy={isBusy} onPress={checkIn} />
      )}
      <Row gap="sm" justify="center">
        <Icon source={LocateFixed} color="mutedText" size={14} />
        <Text variant="secondary">
          {openSession
            ? t('recordedAt', { time: formatTime(openSession.lastSeenAt) })
            : t('notRecording')}
        </Text>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.gutter, boxShadow: shadows.raised },
});
