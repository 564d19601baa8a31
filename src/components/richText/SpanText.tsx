import { Text as NativeText, type StyleProp, type TextStyle } from 'react-native';

import { Text } from '@/components/ui';
import type { RichTextSpan } from '@/services/api/generated/types.gen';
import { openExternalLink } from '@/services/externalLinks';
import { createStylesHook, fonts, textVariants } from '@/theme';

import { FormulaView, useFontScale } from './FormulaView';
import { useRichTextAppearance } from './RichTextContext';

const LINE_HEIGHT_RATIO = textVariants.reading.lineHeight / textVariants.reading.fontSize;
const FORMULA_LEADING_EM = 0.4;

const Span = ({ span, fontSize }: { span: RichTextSpan; fontSize: number }) => {
  const styles = useStyles();
  const { maxWidth, isInteractive } = useRichTextAppearance();
  const fontScale = useFontScale();
  const { formula, href } = span;

  if (formula) {
    const emSize = Math.min(fontSize * fontScale, maxWidth / formula.width);
    // A view inside text stands on the baseline.
    const style = { transform: [{ translateY: formula.depth * emSize }] };
    return <FormulaView formula={formula} latex={span.text} emSize={emSize} style={style} />;
  }
  const markStyles = span.marks.map(mark => styles[mark]);
  if (href && isInteractive) {
    return (
      <NativeText
        role="link"
        onPress={() => openExternalLink(href)}
        style={[markStyles, styles.link]}
      >
        {span.text}
      </NativeText>
    );
  }
  return <NativeText style={markStyles}>{span.text}</NativeText>;
};

interface SpanTextProps {
  spans: RichTextSpan[];
  /** Relative to the view's font size. */
  scale?: number;
  isHeading?: boolean;
  style?: StyleProp<TextStyle>;
}

export const SpanText = ({ spans, scale = 1, isHeading, style }: SpanTextProps) => {
  const appearance = useRichTextAppearance();
  const fontSize = appearance.fontSize * scale;
  const formulaHeights = spans.map(span => (span.formula?.height ?? 0) + FORMULA_LEADING_EM);
  const lineHeight = Math.round(fontSize * Math.max(LINE_HEIGHT_RATIO, ...formulaHeights));

  return (
    <Text
      variant="reading"
      color={appearance.color}
      role={isHeading ? 'heading' : undefined}
      style={[{ fontSize, lineHeight }, style]}
    >
      {spans.map((span, index) => (
        <Span key={index} span={span} fontSize={fontSize} />
      ))}
    </Text>
  );
};

const useStyles = createStylesHook(palette => ({
  bold: { fontFamily: fonts.readingBold },
  italic: { fontFamily: fonts.readingItalic },
  strikethrough: { textDecorationLine: 'line-through' },
  code: { backgroundColor: palette.tones.gray.tint },
  invalidFormula: { color: palette.tones.red.foreground, backgroundColor: palette.tones.red.tint },
  link: { color: palette.primary, textDecorationLine: 'underline' },
}));
