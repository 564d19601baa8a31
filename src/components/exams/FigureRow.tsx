import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { radii, spacing, usePalette, type Tone } from '@/theme';

export interface Figure {
  value: string | number;
  label: string;
  tone?: Tone;
}

/** Equal tiles, each a number above its label. */
export const FigureRow = ({ figures }: { figures: Figure[] }) => {
  const { tones } = usePalette();

  return (
    <Row gap="sm" align="stretch">
      {figures.map(({ value, label, tone = 'gray' }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.figure, { backgroundColor: tones[tone].tint }]}
        >
          <Text variant="header" color={tone === 'gray' ? 'text' : tone}>
            {value}
          </Text>
          <Text variant="caption" color={tone} align="center">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  figure: {
    flex: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    borderRadius: radii.input,
  },
});
