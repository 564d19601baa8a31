import { StyleSheet } from 'react-native';

import { radii, spacing, usePalette, type Tone } from '@/theme';

import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon: IconSource;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  /** Spans the screen below its header. */
  isFullWidth?: boolean;
}

export const Banner = ({ tone, icon, title, message, action, isFullWidth }: BannerProps) => {
  const backgroundColor = usePalette().tones[tone].tint;

  return (
    <Row
      role={tone === 'red' ? 'alert' : 'status'}
      style={[isFullWidth ? styles.fullWidth : styles.rounded, { backgroundColor }]}
    >
      <Icon source={icon} color={tone} size={isFullWidth ? 16 : 20} />
      <Column fill gap="none">
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {!!message && (
          <Text variant="secondary" color={tone}>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button variant="outline" isCompact {...action} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  rounded: { borderRadius: radii.button, paddingHorizontal: 14, paddingVertical: spacing.gap },
  fullWidth: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
