import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, Text } from '@/components/ui';
import { usePositionRecording } from '@/hooks/checkIn/usePositionRecording';
import { radii, spacing, usePalette } from '@/theme';

/** Records the position, and says so above every screen's title. */
export const RecordingIndicator = () => {
  const { t } = useTranslation('checkIn');
  const { tones } = usePalette();
  const top = Math.max(0, useSafeAreaInsets().top - spacing.xs);
  const status = usePositionRecording();
  if (status === 'off') return null;
  const tone = status === 'recording' ? 'green' : 'amber';

  return (
    <Row role="status" gap="xs" style={[styles.pill, { top, backgroundColor: tones[tone].tint }]}>
      <Icon source={status === 'recording' ? LocateFixed : LocateOff} color={tone} size={11} />
      <Text variant="badge" color={tone} allowFontScaling={false} style={styles.label}>
        {t(`indicator.${status}`)}
      </Text>
    </Row>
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
  label: { fontSize: 11, lineHeight: 17 },
});
