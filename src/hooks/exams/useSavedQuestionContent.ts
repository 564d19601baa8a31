import { useState } from 'react';

import type { RichText } from '@/services/api/generated/types.gen';
import type { DraftQuestion, PaperDraft } from '@/store/paperDrafts';

import { usePaperPreviewQuery } from './usePaperPreviewQuery';

/** All of `question`'s text at mount, which lets a field preview another editor's images. */
export const useSavedQuestionContent = (draft?: PaperDraft, question?: DraftQuestion): RichText => {
  const [initialDraft] = useState(
    draft?.imageUrls.length && question ? { ...draft, questions: [question] } : undefined
  );
  const preview = usePaperPreviewQuery(initialDraft).query.data;
  if (!preview) return { blocks: [] };
  const { passages, questions } = preview.paper;
  const texts = [
    ...passages,
    ...questions.flatMap(({ stem, choices }) => [stem, ...choices]),
    ...preview.explanations,
  ];
  return { blocks: texts.flatMap(text => text.blocks) };
};
