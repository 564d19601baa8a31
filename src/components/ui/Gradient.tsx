import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { fixedColors, gradients, type Tone } from '@/theme';

interface GradientProps extends ViewProps {
  tone?: Tone;
  hasRings?: boolean;
}

export const Gradient = ({ tone = 'cyan', hasRings, style, children, ...props }: GradientProps) => (
  <LinearGradient
    colors={gradients[tone]}
    start={{ x: 0, y: 0 }}
    end={{ x: 1, y: 1 }}
    style={[styles.gradient, style]}
    {...props}
  >
    {hasRings && <View style={[styles.ring, styles.outerRing]} />}
    {hasRings && <View style={[styles.ring, styles.innerRing]} />}
    {children}
  </LinearGradient>
);

const styles = StyleSheet.create({
  gradient: { overflow: 'hidden' },
  ring: {
    position: 'absolute',
    borderRadius: 999,
    borderWidth: 24,
    borderColor: fixedColors.gradientOrnament,
  },
  outerRing: { width: 240, height: 240, right: -56, top: -52 },
  innerRing: { width: 136, height: 136, right: -4, top: 0 },
});
