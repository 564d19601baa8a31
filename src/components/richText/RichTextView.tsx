import { memo, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui';
import type { RichText, RichTextDisplayFormula } from '@/services/api/generated/types.gen';
import { spacing, textVariants, type ColorName } from '@/theme';

import { FormulaView, useFontScale } from './FormulaView';
import { ImageBlock } from './ImageBlock';
import { ParagraphBlock } from './ParagraphBlock';
import { RichTextContext, useRichTextAppearance } from './RichTextContext';
import { TableBlock } from './TableBlock';

type Block = RichText['blocks'][number];

const DISPLAY_FORMULA_SCALE = 1.15;
const BLOCK_GAP_EM = 0.7;
const LIST_GAP_EM = 0.2;

const FormulaBlock = ({ block }: { block: RichTextDisplayFormula }) => {
  const emSize = useRichTextAppearance().fontSize * DISPLAY_FORMULA_SCALE * useFontScale();

  return (
    <ScrollView horizontal style={styles.formula} contentContainerStyle={styles.formulaContent}>
      <FormulaView formula={block.formula} latex={block.latex} emSize={emSize} />
    </ScrollView>
  );
};

const BlockView = ({ block }: { block: Block }) => {
  switch (block.type) {
    case 'paragraph':
      return <ParagraphBlock block={block} />;
    case 'formula':
      return <FormulaBlock block={block} />;
    case 'image':
      return <ImageBlock block={block} />;
    case 'table':
      return <TableBlock block={block} />;
    case 'divider':
      return <Divider />;
  }
};

const isListItem = (block: Block) => block.type === 'paragraph' && block.indent > 0;

const getGapEm = (previous: Block | undefined, block: Block) => {
  if (!previous) return 0;
  return isListItem(previous) && isListItem(block) ? LIST_GAP_EM : BLOCK_GAP_EM;
};

interface RichTextViewProps {
  content: RichText;
  fontSize?: number;
  color?: ColorName;
  /** Copies on the device by file id, which replace the images' URLs. */
  localImageUris?: Record<string, string>;
  /** Set to false inside a pressable: images then do not zoom, and links do not open. */
  isInteractive?: boolean;
}

/** Draws parsed rich text natively. It takes its parent's width: in a row, wrap it in a fill. */
export const RichTextView = memo(function RichTextView(props: RichTextViewProps) {
  const { content, fontSize = textVariants.reading.fontSize, color = 'text' } = props;
  const { localImageUris, isInteractive = true } = props;
  const [maxWidth, setMaxWidth] = useState(Infinity);
  const appearance = useMemo(
    () => ({ fontSize, color, maxWidth, localImageUris, isInteractive }),
    [fontSize, color, maxWidth, localImageUris, isInteractive]
  );

  return (
    <RichTextContext value={appearance}>
      <View
        style={styles.view}
        onLayout={({ nativeEvent }) => setMaxWidth(nativeEvent.layout.width || Infinity)}
      >
        {content.blocks.map((block, index) => (
          <View
            key={index}
            style={{ marginTop: fontSize * getGapEm(content.blocks[index - 1], block) }}
          >
            <BlockView block={block} />
          </View>
        ))}
      </View>
    </RichTextContext>
  );
});

const styles = StyleSheet.create({
  view: { alignSelf: 'stretch' },
  formula: { flexGrow: 0 },
  formulaContent: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xs },
});
