const MAX_SCORE_LISTED_IN_FULL = 20;
const COARSE_STEP_COUNT = 20;

/** The scores offered for one tap, highest first: all of them, or 5% steps of a large maximum. */
export const listQuickScores = (maxScore: number) => {
  const stepCount = maxScore <= MAX_SCORE_LISTED_IN_FULL ? maxScore : COARSE_STEP_COUNT;
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    Math.round((maxScore * (stepCount - index)) / stepCount)
  );
};
