import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { G, Line, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { Button, Row, Text, useInputStyles } from '@/components/ui';
import { recordUserInput } from '@/store/feedback';
import { lightPalette, radii, usePalette } from '@/theme';
import {
  buildStrokePath,
  SIGNATURE_HEIGHT,
  SIGNATURE_WIDTH,
  type Stroke,
} from '@/utils/signatures';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const BASELINE_Y = 235;
const BASELINE_MARGIN = 40;

interface SignaturePadProps {
  label: string;
  strokes: Stroke[];
  onChange: (strokes: Stroke[]) => void;
  isInvalid: boolean;
}

/** The stroke under the finger is drawn on the UI thread. React receives it when the finger lifts. */
export const SignaturePad = ({ label, strokes, onChange, isInvalid }: SignaturePadProps) => {
  const { t } = useTranslation('forms');
  const { inputBorder } = usePalette();
  const inputStyles = useInputStyles();
  const scale = useSharedValue(1);
  const liveStroke = useSharedValue<Stroke>([]);
  // A stroke can end before React has rendered the previous one, so `strokes` may lack that.
  const finishedStrokes = useSharedValue(strokes);
  const livePathProps = useAnimatedProps(() => ({
    d: buildStrokePath(liveStroke.get()) || 'M0 0',
  }));

  const toPoint = (event: { x: number; y: number }) => {
    'worklet';
    return {
      x: Math.round(clamp(event.x * scale.get(), 0, SIGNATURE_WIDTH)),
      y: Math.round(clamp(event.y * scale.get(), 0, SIGNATURE_HEIGHT)),
    };
  };

  const reportStrokes = (newStrokes: Stroke[]) => {
    recordUserInput();
    onChange(newStrokes);
  };

  const clearStrokes = () => {
    liveStroke.set([]);
    finishedStrokes.set([]);
    onChange([]);
  };

  // With no minimum distance, the pan activates before the enclosing scroll view can.
  const pan = Gesture.Pan()
    .withTestId('signature')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(event => liveStroke.set([toPoint(event)]))
    .onUpdate(event => liveStroke.set([...liveStroke.get(), toPoint(event)]))
    .onFinalize(() => {
      finishedStrokes.set([...finishedStrokes.get(), liveStroke.get()]);
      scheduleOnRN(reportStrokes, finishedStrokes.get());
    });

  return (
    <>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityHint={t('signature.hint')}
          onLayout={({ nativeEvent }) => scale.set(SIGNATURE_WIDTH / nativeEvent.layout.width)}
          style={[styles.pad, { borderColor: inputBorder }, isInvalid && inputStyles.invalid]}
        >
          <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
            <Line
              x1={BASELINE_MARGIN}
              x2={SIGNATURE_WIDTH - BASELINE_MARGIN}
              y1={BASELINE_Y}
              y2={BASELINE_Y}
              stroke={lightPalette.inputBorder}
              strokeDasharray="6 8"
            />
            <G
              fill="none"
              stroke={lightPalette.text}
              strokeWidth={5}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              {strokes.map((stroke, index) => (
                <Path key={index} d={buildStrokePath(stroke)} />
              ))}
              <AnimatedPath animatedProps={livePathProps} />
            </G>
          </Svg>
        </View>
      </GestureDetector>
      <Row justify="space-between">
        <Text variant="secondary">{t('signature.hint')}</Text>
        <Button
          variant="link"
          isCompact
          icon={Eraser}
          label={t('signature.clear')}
          isDisabled={strokes.length === 0}
          onPress={clearStrokes}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  // White in both themes, like the stored image.
  pad: {
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.input,
    backgroundColor: lightPalette.surface,
  },
});
