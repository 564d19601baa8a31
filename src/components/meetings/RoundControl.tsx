import { View } from 'react-native';

import { Icon, Text, Touchable, type IconSource } from '@/components/ui';
import { createStylesHook, fixedColors, gradients, radii, spacing } from '@/theme';

const ICON_COLORS = {
  idle: 'text',
  engaged: 'onPrimary',
  danger: 'onGradient',
  accept: 'onGradient',
} as const;

interface RoundControlProps {
  icon: IconSource;
  label: string;
  /** Shown instead of a `label` that is too wide. Screen readers still read `label`. */
  caption?: string;
  variant?: keyof typeof ICON_COLORS;
  onPress: () => void;
}

export const RoundControl = (props: RoundControlProps) => {
  const { icon, label, caption = label, variant = 'idle', onPress } = props;
  const styles = useStyles();

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.control}>
      <View style={[styles.circle, styles[variant]]}>
        <Icon source={icon} color={ICON_COLORS[variant]} size={24} />
      </View>
      <Text variant="caption" align="center" numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
    </Touchable>
  );
};

const useStyles = createStylesHook(palette => ({
  control: { flex: 1, alignItems: 'center', gap: spacing.xs, alignSelf: 'flex-start' },
  circle: { padding: 14, borderRadius: radii.pill },
  idle: { backgroundColor: palette.tones.gray.tint },
  engaged: { backgroundColor: palette.text },
  danger: { backgroundColor: fixedColors.dangerFill },
  accept: { backgroundColor: gradients.green[0] },
}));
