import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, Text } from '@/components/ui';
import { usePositionRecording } from '@/hooks/checkIn/usePositionRecording';
import { radii, spacing, usePalette } from '@/theme';

const PILL_HEIGHT = 18;

/** Records the position, and says so in a pill. The top inset of `children` grows to clear it. */
export const RecordingIndicator = ({ children }: { children?: ReactNode }) => {
  const { t } = useTranslation('checkIn');
  const { tones } = usePalette();
  const insets = useSafeAreaInsets();
  const status = usePositionRecording();
  const isShown = status !== 'off';
  const tone = status === 'recording' ? 'green' : 'amber';
  const screenInsets = useMemo(
    () => (isShown ? { ...insets, top: insets.top + PILL_HEIGHT } : insets),
    [insets, isShown]
  );
  const pillStyle = { top: insets.top + spacing.xs, backgroundColor: tones[tone].tint };

  return (
    <>
      <SafeAreaInsetsContext.Provider value={screenInsets}>
        {children}
      </SafeAreaInsetsContext.Provider>
      {isShown && (
        <Row role="status" gap="xs" style={[styles.pill, pillStyle]}>
          <Icon source={status === 'recording' ? LocateFixed : LocateOff} color={tone} size={11} />
          <Text variant="badge" color={tone} allowFontScaling={false} style={styles.label}>
            {t(`indicator.${status}`)}
          </Text>
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    pointerEvents: 'none',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { fontSize: 11, lineHeight: PILL_HEIGHT },
});
