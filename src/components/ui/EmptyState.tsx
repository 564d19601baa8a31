import { View } from 'react-native';

import { createStylesHook, radii, shadows, spacing, usePalette, type Tone } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, IconTile, type IconSource } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconSource;
  /** Two small icons that float beside the main one. */
  accentIcons?: [IconSource, IconSource];
  tone?: Tone;
  /** Draws an icon tile instead of the illustration, where height is short. */
  isCompact?: boolean;
  title: string;
  message?: string;
  action?: ButtonProps | false;
  secondaryAction?: ButtonProps | false;
}

type IllustrationProps = Pick<EmptyStateProps, 'icon' | 'accentIcons'> & { tone: Tone };

const Illustration = ({ icon, accentIcons, tone }: IllustrationProps) => {
  const styles = useStyles();
  const { tones } = usePalette();

  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
      <View style={styles.mainIcon}>
        <Icon source={icon} color={tone} size={40} />
      </View>
      {accentIcons && (
        <>
          <View style={styles.topAccent}>
            <IconTile icon={accentIcons[0]} tone="amber" size={40} />
          </View>
          <View style={styles.bottomAccent}>
            <IconTile icon={accentIcons[1]} tone="green" size={34} />
          </View>
        </>
      )}
    </View>
  );
};

/** The illustration, sentence and next action of an empty, error or permission state. */
export const EmptyState = (props: EmptyStateProps) => {
  const {
    icon,
    accentIcons,
    tone = 'blue',
    title,
    message,
    action,
    secondaryAction,
    isCompact,
  } = props;
  const styles = useStyles();

  return (
    <Column align="center" justify="center" gap="sm" style={styles.state}>
      {isCompact ? (
        <IconTile icon={icon} tone={tone} size={56} />
      ) : (
        <Illustration icon={icon} accentIcons={accentIcons} tone={tone} />
      )}
      <Text role="heading" variant="header" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="mutedText" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </Column>
  );
};

const useStyles = createStylesHook(palette => ({
  state: { flexGrow: 1, paddingHorizontal: 20, paddingVertical: spacing.lg },
  circle: {
    width: 150,
    height: 150,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mainIcon: {
    padding: 22,
    borderRadius: 24,
    backgroundColor: palette.surface,
    boxShadow: shadows.raised,
    transform: [{ rotate: '-6deg' }],
  },
  topAccent: { position: 'absolute', top: 10, right: -16, transform: [{ rotate: '10deg' }] },
  bottomAccent: { position: 'absolute', bottom: 8, left: -14, transform: [{ rotate: '-12deg' }] },
  action: { width: '100%', maxWidth: 360, marginTop: spacing.gap },
}));
