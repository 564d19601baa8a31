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

/** `2, 4–7` for the ascending numbers 2, 4, 5, 6 and 7. */
export const formatNumberRanges = (numbers: number[]) => {
  const runs: number[][] = [];
  for (const number of numbers) {
    const run = runs.at(-1);
    if (run?.at(-1) === number - 1) run.push(number);
    else runs.push([number]);
  }
  return runs.map(run => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.join(', '))).join(', ');
};
