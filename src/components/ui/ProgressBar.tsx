import { View } from 'react-native';

import { createStylesHook, fixedColors, radii, usePalette, type Tone } from '@/theme';

interface ProgressBarProps {
  /** The bar's text equivalent. */
  label: string;
  /** Drawn left to right. The fractions total at most 1. */
  segments: { fraction: number; tone: Tone }[];
  height?: number;
}

export const ProgressBar = ({ label, segments, height = 6 }: ProgressBarProps) => {
  const styles = useStyles();
  const { tones } = usePalette();

  return (
    <View accessible role="progressbar" aria-label={label} style={[styles.track, { height }]}>
      {segments.map(({ fraction, tone }, index) => (
        <View
          key={index}
          style={{
            width: `${Math.min(1, fraction || 0) * 100}%`,
            borderRadius: radii.pill,
            backgroundColor: tone === 'amber' ? fixedColors.warningFill : tones[tone].foreground,
          }}
        />
      ))}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  track: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: palette.tones.gray.tint,
  },
}));
