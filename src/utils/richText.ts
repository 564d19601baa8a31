import type { RichText, RichTextImage, RichTextSpan } from '@/services/api/generated/types.gen';

export const listRichTextImages = (content: RichText): RichTextImage[] =>
  content.blocks.filter(block => block.type === 'image');

const joinSpanText = (spans: RichTextSpan[]) => spans.map(span => span.text).join('');

/** For accessibility labels and one-line summaries. A formula reads as its LaTeX source. */
export const getPlainText = (content: RichText) =>
  content.blocks
    .flatMap(block => {
      switch (block.type) {
        case 'paragraph':
          return joinSpanText(block.spans);
        case 'formula':
          return block.latex;
        case 'image':
          return block.alt;
        case 'table':
          return block.rows.flat().map(joinSpanText);
        default:
          return [];
      }
    })
    .join(' ')
    .trim();
