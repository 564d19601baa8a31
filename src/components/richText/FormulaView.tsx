import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { RichTextFormula } from '@/services/api/generated/types.gen';
import { getColor, MAX_FONT_SCALE, usePalette } from '@/theme';

import { useRichTextAppearance } from './RichTextContext';

/** The factor by which the system's text size enlarges text. A drawing must apply it itself. */
export const useFontScale = () => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

interface FormulaViewProps {
  formula: RichTextFormula;
  latex: string;
  emSize: number;
  style?: StyleProp<ViewStyle>;
}

export const FormulaView = ({ formula, latex, emSize, style }: FormulaViewProps) => {
  const color = getColor(usePalette(), useRichTextAppearance().color);
  const size = { width: formula.width * emSize, height: formula.height * emSize };

  return (
    <View accessible role="img" aria-label={latex} style={[size, style]}>
      <SvgXml xml={formula.svg} color={color} {...size} />
    </View>
  );
};
