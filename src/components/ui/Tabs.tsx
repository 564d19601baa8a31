import { View } from 'react-native';

import { createStylesHook, radii, shadows, sizes, spacing } from '@/theme';

import type { SingleChoiceProps } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<Value> extends SingleChoiceProps<Value> {
  /** `underlined` spans the screen below a header. `segmented` sits inside content. */
  variant: 'underlined' | 'segmented';
}

export const Tabs = <Value,>({ variant, options, value, onChange }: TabsProps<Value>) => {
  const styles = useStyles();
  const selectedColor = variant === 'underlined' ? 'primary' : 'text';

  return (
    <View role="tablist" style={[styles.list, styles[`${variant}List`]]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={spacing.xs}
            style={[
              styles.tab,
              styles[`${variant}Tab`],
              isSelected && styles[`${variant}Selected`],
            ]}
          >
            <Text variant="label" align="center" color={isSelected ? selectedColor : 'gray'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  list: { flexDirection: 'row' },
  tab: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm, justifyContent: 'center' },
  underlinedList: {
    backgroundColor: palette.surface,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  underlinedTab: { minHeight: sizes.touchTarget, borderBottomWidth: 3, borderColor: 'transparent' },
  underlinedSelected: { borderColor: palette.primary },
  segmentedList: {
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: palette.tones.gray.tint,
  },
  segmentedTab: { minHeight: 38, borderRadius: 9 },
  segmentedSelected: { backgroundColor: palette.surface, boxShadow: shadows.card },
}));
