import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type IconSource } from '@/components/ui';
import { radii, spacing, usePalette, type Tone } from '@/theme';

export interface QuestionCell {
  tone: Tone;
  icon?: IconSource;
  /** Read by screen readers: the question's number and state. */
  label: string;
}

interface QuestionGridProps {
  cells: QuestionCell[];
  currentPosition?: number;
  onPress: (position: number) => void;
}

export const QuestionGrid = ({ cells, currentPosition, onPress }: QuestionGridProps) => {
  const { tones, primary } = usePalette();

  return (
    <View style={styles.grid}>
      {cells.map(({ tone, icon, label }, position) => (
        <View key={position} style={styles.slot}>
          <Touchable
            aria-label={label}
            onPress={() => onPress(position)}
            style={[
              styles.cell,
              { backgroundColor: tones[tone].tint },
              position === currentPosition && { borderColor: primary },
            ]}
          >
            <Text variant="strong" color={tone}>
              {position + 1}
            </Text>
            {icon && <Icon source={icon} color={tone} size={15} />}
          </Touchable>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  slot: { width: '20%', padding: spacing.xs },
  cell: {
    minHeight: 46,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.input,
  },
});
