import { ScrollView, View } from 'react-native';

import type { RichTextSpan, RichTextTable } from '@/services/api/generated/types.gen';
import { createStylesHook, fonts, radii, spacing } from '@/theme';

import { useFontScale } from './FormulaView';
import { useRichTextAppearance } from './RichTextContext';
import { SpanText } from './SpanText';

const TEXT_SCALE = 0.9;
const CELL_PADDING = 10;
const CHARACTER_WIDTH_EM = 0.52;
const MAX_TEXT_WIDTH_EM = 11;

/** In em. Text wraps at a maximum width, and a formula cannot wrap. */
const estimateCellWidth = (spans: RichTextSpan[]) => {
  const widths = spans.map(span => span.formula?.width ?? span.text.length * CHARACTER_WIDTH_EM);
  const totalWidth = widths.reduce((total, width) => total + width, 0);
  const formulaWidths = spans.map(span => span.formula?.width ?? 0);
  return Math.max(1, Math.min(totalWidth, MAX_TEXT_WIDTH_EM), ...formulaWidths);
};

/** Fills the view's width, and scrolls sideways when its columns need more. */
export const TableBlock = ({ block: { rows } }: { block: RichTextTable }) => {
  const styles = useStyles();
  const emSize = useRichTextAppearance().fontSize * TEXT_SCALE * useFontScale();
  const columnWidths = (rows[0] ?? []).map(
    (_, columnIndex) =>
      Math.max(...rows.map(row => estimateCellWidth(row[columnIndex] ?? []))) * emSize +
      2 * CELL_PADDING
  );

  return (
    <ScrollView horizontal style={styles.frame} contentContainerStyle={styles.content}>
      <View role="table" style={styles.content}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} role="row" style={rowIndex === 0 ? styles.headerRow : styles.row}>
            {row.map((spans, columnIndex) => (
              <View
                key={columnIndex}
                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                style={[styles.cell, { width: columnWidths[columnIndex] }]}
              >
                <SpanText
                  spans={spans}
                  scale={TEXT_SCALE}
                  style={rowIndex === 0 && styles.headerText}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

const useStyles = createStylesHook(palette => ({
  frame: { flexGrow: 0, borderWidth: 1, borderColor: palette.border, borderRadius: radii.input },
  content: { flexGrow: 1 },
  headerRow: { flexDirection: 'row', backgroundColor: palette.tones.gray.tint },
  headerText: { fontFamily: fonts.readingBold },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.border },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: spacing.sm },
}));
