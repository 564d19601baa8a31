import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import type { Level } from '@/services/api/generated/types.gen';
import { zLevel } from '@/services/api/generated/zod.gen';
import { radii, spacing, usePalette, type Tone } from '@/theme';
import { formatLevelAndRoom } from '@/utils/classNames';

const LEVEL_TONES: Tone[] = ['blue', 'green', 'purple', 'pink', 'amber', 'indigo'];

/** Short text in a tinted square, in the place of an icon. */
export const LabelTile = ({
  label,
  tone,
  minWidth = 36,
}: {
  label: string;
  tone: Tone;
  minWidth?: number;
}) => (
  <View style={[styles.tile, { minWidth, backgroundColor: usePalette().tones[tone].tint }]}>
    <Text variant="label" color={tone}>
      {label}
    </Text>
  </View>
);

export const HomeroomTile = ({ homeroom }: { homeroom: { level: Level; roomNumber: number } }) => {
  const tone = LEVEL_TONES[zLevel.options.indexOf(homeroom.level) % LEVEL_TONES.length] ?? 'gray';

  return <LabelTile label={formatLevelAndRoom(homeroom)} tone={tone} minWidth={60} />;
};

const styles = StyleSheet.create({
  tile: {
    padding: spacing.sm,
    borderRadius: radii.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
