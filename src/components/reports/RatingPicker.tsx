import { View } from 'react-native';

import { Column, Text, Touchable, type Option } from '@/components/ui';
import { createStylesHook, radii, sizes, spacing } from '@/theme';
import { playLightHaptic } from '@/utils/haptics';

interface RatingPickerProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  /** Pressing the chosen option again clears it. */
  onChange: (value: Value | undefined) => void;
  isEmphasised?: boolean;
}

export const RatingPicker = <Value,>(props: RatingPickerProps<Value>) => {
  const { label, options, value, onChange, isEmphasised } = props;
  const styles = useStyles();

  return (
    <Column gap="xs">
      <Text variant={isEmphasised ? 'strong' : 'body'}>{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(option => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isChecked}
              onPress={() => {
                playLightHaptic();
                onChange(isChecked ? undefined : option.value);
              }}
              style={[styles.option, isChecked && styles.checkedOption]}
            >
              <Text variant="label" align="center" color={isChecked ? 'onPrimary' : 'gray'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
};

const useStyles = createStylesHook(palette => ({
  options: { flexDirection: 'row', gap: 6 },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.control,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: palette.tones.gray.tint,
  },
  checkedOption: { backgroundColor: palette.primary },
}));
