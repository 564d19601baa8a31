import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing, usePalette, type Tone } from '@/theme';

/** A question's number in a tinted square. */
export const NumberTile = ({ number, tone = 'blue' }: { number: number; tone?: Tone }) => (
  <View style={[styles.tile, { backgroundColor: usePalette().tones[tone].tint }]}>
    <Text variant="strong" color={tone}>
      {number}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
  },
});
