import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { getColor, usePalette, type ColorName, type Tone } from '@/theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
}

export const Icon = ({ source: Source, size = 20, color = 'text' }: IconProps) => (
  <View aria-hidden>
    <Source size={size} color={getColor(usePalette(), color)} />
  </View>
);

interface IconTileProps {
  icon: IconSource;
  tone: Tone;
  size?: number;
}

/** An icon in a tinted square. */
export const IconTile = ({ icon, tone, size = 44 }: IconTileProps) => (
  <View
    style={{
      width: size,
      height: size,
      borderRadius: size * 0.3,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: usePalette().tones[tone].tint,
    }}
  >
    <Icon source={icon} color={tone} size={Math.round(size / 2)} />
  </View>
);
