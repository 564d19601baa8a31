import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createStylesHook, radii, spacing } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconSource;
  /** Takes an equal share of its row. */
  fill?: boolean;
}

export const Chip = ({ label, onPress, isSelected, icon, fill }: ChipProps) => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress()}
      hitSlop={spacing.xs}
      style={[styles.chip, fill && styles.filledChip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon source={icon} color={color} size={16} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
};

/** A row that scrolls sideways, into the page's gutters. */
export const ChipRow = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
};

export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export const ChipFilter = <Value,>({ options, value, onChange }: SingleChoiceProps<Value>) => (
  <ChipRow>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ChipRow>
);

const useStyles = createStylesHook(palette => ({
  chip: {
    minHeight: 38,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  filledChip: { flex: 1, justifyContent: 'center', paddingHorizontal: 0 },
  selectedChip: { borderColor: palette.primary, backgroundColor: palette.primary },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginVertical: -3 },
  rowContent: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 3,
  },
}));
