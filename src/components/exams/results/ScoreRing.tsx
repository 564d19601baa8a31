import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { Text } from '@/components/ui';
import { darkPalette, gradients, usePalette } from '@/theme';

const SIZE = 124;
const STROKE_WIDTH = 12;
const CENTRE = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export const ScoreRing = ({ score }: { score: number }) => {
  const { t } = useTranslation('exams');
  const { tones } = usePalette();

  return (
    <View accessible role="img" aria-label={t('result.scoreLabel', { score })} style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Defs>
            <LinearGradient id="scoreRing" x1="1" y1="0" x2="0" y2="0">
              <Stop offset="0" stopColor={gradients.cyan[2]} />
              <Stop offset="1" stopColor={darkPalette.primary} />
            </LinearGradient>
          </Defs>
          <Circle {...CIRCLE} stroke={tones.gray.tint} />
          {score > 0 && (
            <Circle
              {...CIRCLE}
              stroke="url(#scoreRing)"
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="display" maxFontSizeMultiplier={1.1} style={styles.score}>
        {score}
      </Text>
      <Text variant="caption" color="mutedText" maxFontSizeMultiplier={1.1}>
        {t('result.outOf100')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  score: { marginBottom: -8 },
});
