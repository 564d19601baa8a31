import { View } from 'react-native';

import type { RichTextParagraph } from '@/services/api/generated/types.gen';
import { createStylesHook, fonts, radii, spacing } from '@/theme';

import { useFontScale } from './FormulaView';
import { useRichTextAppearance } from './RichTextContext';
import { SpanText } from './SpanText';

const TEXT_SCALES = { body: 1, heading: 1.22, subheading: 1.06, quote: 1, code: 0.9 };
const INDENT_EM = 1.5;
const MAX_INDENT = 4;

export const ParagraphBlock = ({ block }: { block: RichTextParagraph }) => {
  const styles = useStyles();
  const indentWidth = useRichTextAppearance().fontSize * useFontScale() * INDENT_EM;
  const isHeading = block.style === 'heading' || block.style === 'subheading';
  const text = (
    <SpanText
      spans={block.spans}
      scale={TEXT_SCALES[block.style]}
      isHeading={isHeading}
      style={isHeading && styles.headingText}
    />
  );
  if (block.indent === 0) return <View style={styles[block.style]}>{text}</View>;

  const markerSpan = { text: block.marker ?? '', marks: [], href: null, formula: null };
  const paddingLeft = (Math.min(block.indent, MAX_INDENT) - 1) * indentWidth;
  return (
    <View style={[styles.listItem, { paddingLeft }]}>
      <SpanText spans={[markerSpan]} style={[styles.marker, { minWidth: indentWidth }]} />
      <View style={[styles.listContent, styles[block.style]]}>{text}</View>
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  body: {},
  heading: { marginTop: spacing.xs },
  subheading: {},
  headingText: { fontFamily: fonts.bold },
  quote: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.input,
    backgroundColor: palette.tones.cyan.tint,
  },
  code: {
    padding: spacing.gap,
    borderRadius: radii.input,
    backgroundColor: palette.tones.gray.tint,
  },
  listItem: { flexDirection: 'row' },
  listContent: { flex: 1 },
  marker: {
    flexShrink: 0,
    paddingHorizontal: spacing.xs,
    fontFamily: fonts.readingBold,
    color: palette.primary,
  },
}));
