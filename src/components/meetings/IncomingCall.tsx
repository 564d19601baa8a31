import { StatusBar } from 'expo-status-bar';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, Column, Row, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useAndroidBack } from '@/hooks/app/useAndroidBack';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { declineCallMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { CallRinging } from '@/services/api/generated/types.gen';
import { openPath } from '@/store/pendingLink';
import { darkPalette, PaletteContext, spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

import { RoundControl } from './RoundControl';

export const IncomingCall = ({ call, onDismiss }: { call: CallRinging; onDismiss: () => void }) => {
  const { t } = useTranslation('meetings');
  const { rtc } = useAdapters();
  const { orgId } = useMembership();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl * 2;
  const decline = useApiMutation({ ...declineCallMutation(), invalidatesQueries: false });
  const handleTimeout = useEffectEvent(onDismiss);
  const { meetingId, callerName, groupName, isVideo, ringSeconds } = call;

  useEffect(() => {
    Keyboard.dismiss();
    const stopRingtone = rtc.startRingtone(ringSeconds);
    const timer = setTimeout(handleTimeout, ringSeconds * 1000);
    return () => {
      stopRingtone();
      clearTimeout(timer);
    };
  }, [ringSeconds, rtc]);
  useAndroidBack(true, onDismiss);

  const acceptCall = () => {
    onDismiss();
    openPath(`meetings/${meetingId}`);
  };
  const declineCall = () => {
    decline.mutate({ path: { orgId, meetingId } });
    onDismiss();
  };

  return (
    <PaletteContext value={darkPalette}>
      <StatusBar style="light" />
      <Column
        role="alertdialog"
        accessibilityViewIsModal
        style={[StyleSheet.absoluteFill, styles.screen, { paddingBottom }]}
      >
        <Column fill align="center" justify="center">
          <Avatar person={{ displayName: groupName ?? callerName }} size={120} />
          <Text role="heading" variant="title" align="center">
            {groupName ?? callerName}
          </Text>
          <Text color="mutedText" align="center">
            {joinDetails(groupName && callerName, isVideo ? t('call.video') : t('call.voice'))}
          </Text>
        </Column>
        <Row>
          <RoundControl
            icon={PhoneOff}
            label={t('call.decline')}
            variant="danger"
            onPress={declineCall}
          />
          <RoundControl
            icon={isVideo ? Video : Phone}
            label={t('call.accept')}
            variant="accept"
            onPress={acceptCall}
          />
        </Row>
      </Column>
    </PaletteContext>
  );
};

const styles = StyleSheet.create({
  screen: { padding: spacing.lg, backgroundColor: darkPalette.background },
});
