import { StyleSheet, View } from 'react-native';

import { fixedColors, radii, spacing, usePalette, type Tone } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone | 'onGradient';
  icon?: IconSource;
}

export const Badge = ({ label, tone = 'gray', icon }: BadgeProps) => {
  const { tones } = usePalette();
  const backgroundColor = tone === 'onGradient' ? fixedColors.gradientOverlay : tones[tone].tint;

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon source={icon} color={tone} size={13} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
};

/** An unread count. Draws nothing for zero. It overlaps icons, which large text does not scale. */
export const CountBadge = ({ count }: { count: number }) =>
  count > 0 && (
    <View style={styles.count}>
      <Text variant="badge" color="onGradient" maxFontSizeMultiplier={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  count: {
    minWidth: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.dangerFill,
  },
});
