import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  createStylesHook,
  fixedColors,
  getColor,
  radii,
  shadows,
  sizes,
  spacing,
  usePalette,
  type ColorName,
} from '@/theme';

import { Gradient } from './Gradient';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  gradient: 'onGradient',
  solid: 'onPrimary',
  secondary: 'text',
  outline: 'text',
  link: 'primary',
  danger: 'red',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one gradient button. */
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconSource;
  /** A pill, for headers, rows and banners. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = (props: ButtonProps) => {
  const { label, onPress, variant = 'gradient', icon, isCompact, isBusy, isDisabled } = props;
  const styles = useStyles();
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      hitSlop={isCompact ? spacing.xs : undefined}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        props.fill && styles.fill,
        props.style,
      ]}
    >
      {variant === 'gradient' && <Gradient style={[StyleSheet.absoluteFill, styles.backdrop]} />}
      {isBusy && <ActivityIndicator color={getColor(palette, color)} />}
      {icon && !isBusy && <Icon source={icon} color={color} size={isCompact ? 16 : 20} />}
      <Text variant={isCompact ? 'label' : 'button'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
};

/** The screen's main action, above its list. Pass it as `Screen`'s `floatingAction`. */
export const FloatingButton = (props: ButtonProps) => (
  <Button {...props} style={useStyles().floating} />
);

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tinted' | 'onGradient';
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export const IconButton = (props: IconButtonProps) => {
  const { icon, label, onPress, variant = 'plain', size = sizes.touchTarget, isDisabled } = props;
  const styles = useStyles();
  const color = props.color ?? (variant === 'onGradient' ? 'onGradient' : 'text');

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, styles[variant], { width: size, height: size }]}
    >
      <Icon source={icon} color={color} size={22} />
    </Touchable>
  );
};

const useStyles = createStylesHook(palette => ({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: 38, paddingHorizontal: 14, borderRadius: radii.pill, gap: 6 },
  fill: { flex: 1 },
  backdrop: { borderRadius: radii.button },
  floating: { paddingHorizontal: 20, boxShadow: shadows.accent },
  gradient: {},
  solid: { backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.tones.gray.tint },
  outline: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  link: { paddingHorizontal: spacing.xs },
  danger: { backgroundColor: palette.tones.red.tint },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
  plain: {},
  tinted: { borderRadius: radii.button, backgroundColor: palette.tones.gray.tint },
  onGradient: { borderRadius: radii.pill, backgroundColor: fixedColors.gradientOverlay },
}));
