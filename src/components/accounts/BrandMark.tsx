import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Gradient } from '@/components/ui';
import { fixedColors, shadows } from '@/theme';

// The same drawing as assets/icon.svg: a Thai roof above a veranda's railing.
const VERANDA_PATH =
  'M4 21c9-2 15-8 20-16 5 8 11 14 20 16M11 27h26M7 37h34M15 27v10m9-10v10m9-10v10M12 37v7m24-7v7';

export const BrandMark = () => (
  <View aria-hidden style={styles.shadow}>
    <Gradient style={styles.mark}>
      <Svg width={46} height={46} viewBox="0 0 48 48">
        <Path
          d={VERANDA_PATH}
          fill="none"
          stroke={fixedColors.onGradient}
          strokeWidth={3.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Gradient>
  </View>
);

const styles = StyleSheet.create({
  shadow: { borderRadius: 22, boxShadow: shadows.accent },
  mark: { padding: 15, borderRadius: 22 },
});
