import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { TrackViewProps } from '@/adapters/meetings';
import { Icon, Row, Text, type IconSource } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import { createStylesHook, fixedColors, radii, spacing } from '@/theme';

interface VideoTileProps {
  label: string;
  icon: IconSource;
  video: TrackViewProps | null | undefined;
  /** Shown when there is no video. */
  placeholder: ReactNode;
  badge?: ReactNode;
  isHighlighted?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export const VideoTile = (props: VideoTileProps) => {
  const { label, icon, video, placeholder, badge, isHighlighted, testID, style } = props;
  const styles = useStyles();
  const { TrackView } = useAdapters().rtc;

  return (
    <View testID={testID} style={[styles.tile, isHighlighted && styles.highlighted, style]}>
      {video ? <TrackView {...video} /> : placeholder}
      <View style={styles.badge}>{badge}</View>
      <Row gap="xs" style={styles.label}>
        <Icon source={icon} color="onGradient" size={13} />
        <Text variant="badge" color="onGradient" numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  tile: {
    flex: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
  },
  highlighted: { borderColor: palette.primary },
  badge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  label: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '88%',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.scrim,
  },
}));
