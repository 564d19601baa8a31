import type { ChoiceLabelStyle } from '@/services/api/generated/types.gen';

export const UNANSWERED = -1;
export const MIN_CHOICE_COUNT = 2;
export const MAX_CHOICE_COUNT = 6;
export const MAX_QUESTION_COUNT = 200;
export const MAX_QUESTION_TEXT_LENGTH = 20_000;

const CHOICE_LABELS: Record<ChoiceLabelStyle, string> = { thai: 'กขคงจฉ', latin: 'ABCDEF' };

/** A surplus choice of a draft is labelled with its number. */
export const getChoiceLabel = (labelStyle: ChoiceLabelStyle, position: number) =>
  CHOICE_LABELS[labelStyle][position] ?? String(position + 1);
